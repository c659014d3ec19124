import { type AreaFeature, getPolygons, runMapshaper } from './features';

/** Aims below the budget, since a border keeps the detail of the more detailed side. */
const BUDGET_MARGIN = 0.9;

function countVerticesByGroup<Properties>(
  features: AreaFeature<Properties>[],
  getGroup: (properties: Properties) => string,
): Map<string, number> {
  const vertexCounts = new Map<string, number>();
  for (const feature of features) {
    const group = getGroup(feature.properties);
    vertexCounts.set(group, (vertexCounts.get(group) ?? 0) + getPolygons(feature).flat(2).length);
  }
  return vertexCounts;
}

/** Simplifies the shared topology until no group has more than `vertexBudget` vertices. */
export async function simplifyToBudget<Properties>(
  features: AreaFeature<Properties>[],
  vertexBudget: number,
  getGroup: (properties: Properties) => string,
): Promise<AreaFeature<Properties>[]> {
  const retainedShares = new Map<string, number>();
  let simplifiedFeatures = features;

  for (let attempt = 0; attempt < 20; attempt++) {
    const excessGroups = [...countVerticesByGroup(simplifiedFeatures, getGroup)].filter(
      ([, vertexCount]) => vertexCount > vertexBudget,
    );
    if (excessGroups.length === 0) return simplifiedFeatures;
    for (const [group, vertexCount] of excessGroups) {
      retainedShares.set(group, ((retainedShares.get(group) ?? 1) * BUDGET_MARGIN * vertexBudget) / vertexCount);
    }
    simplifiedFeatures = await runMapshaper(
      features.map(({ properties, ...feature }) => ({
        ...feature,
        properties: { ...properties, retainedShare: retainedShares.get(getGroup(properties)) ?? 1 },
      })),
      '-simplify variable percentage=retainedShare planar keep-shapes',
    );
  }
  throw new Error(`Simplification did not reach vertexBudget = ${vertexBudget}`);
}
