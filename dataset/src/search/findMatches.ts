import type { SqlExecutor } from '../sqlite/database';
import { buildGroupRangeSql } from './entryKey';
import { type ArticleReference, type GroupResult, SEARCH_GROUPS, type SearchGroup, type SearchHit } from './groups';
import type { Interpretation } from './interpretQuery';
import {
  buildStemExpressions,
  buildTierExpressions,
  MATCH_TIERS,
  type MatchTier,
  type TierExpressions,
} from './matchTiers';
import { createNameKey } from './nameKey';
import type { Corrections } from './vocabulary';

/** One FTS expression to run in some groups. Its matches all share a rank. */
interface Probe {
  rank: number;
  tier: MatchTier;
  expression: string;
  groups: readonly SearchGroup[];
  reference?: ArticleReference;
}

interface MatchRow {
  groupIndex: number;
  totalCount: number;
  probeIndex: number;
  id: string;
  name: string;
  details: string;
}

/** Counts each group's matches, then reads the first rows of each probe in the groups that have any. */
const MATCHES_SQL = `
  WITH totals AS MATERIALIZED (
    SELECT key AS groupIndex, value -> 'probes' AS probes,
      (SELECT count(*) FROM searchText(value ->> 'anyTier') WHERE ${buildGroupRangeSql('key')}) AS totalCount
    FROM json_each(?) WHERE value ->> 'anyTier' != ''
  ), matches AS (
    SELECT totalCount, entryKey, min(probe.key + 0) AS probeIndex, entry.groupIndex, entry.id, name, details
    FROM totals CROSS JOIN json_each(probes) AS probe CROSS JOIN searchEntries AS entry
    WHERE totalCount > 0 AND entryKey IN (
      SELECT rowid FROM searchText(probe.value) WHERE ${buildGroupRangeSql('totals.groupIndex')} ORDER BY rowid LIMIT ?
    )
    GROUP BY entryKey
  )
  SELECT groupIndex, totalCount, probeIndex, id, name, details FROM matches ORDER BY probeIndex, entryKey`;

function buildExpressions({ terms, matching }: Interpretation, corrections: Corrections): TierExpressions {
  if (matching === 'stems') return buildStemExpressions(terms);
  if (matching !== 'wholeName') return buildTierExpressions(terms, corrections);
  const wholeName = createNameKey(terms.join(' '));
  return { byTier: { wholeName }, anyTier: wholeName };
}

/** Runs one statement. Returns the groups that have matches, each with its best `hitLimit` hits. */
export async function findMatches(
  database: SqlExecutor,
  interpretations: Interpretation[],
  corrections: Corrections,
  hitLimit: number,
): Promise<GroupResult[]> {
  const readings = interpretations.map((reading) => ({ ...reading, ...buildExpressions(reading, corrections) }));
  const probes: Probe[] = [];
  MATCH_TIERS.forEach((tier, tierIndex) => {
    readings.forEach(({ byTier, groups, reference }, readingIndex) => {
      const expression = byTier[tier];
      if (expression)
        probes.push({ rank: tierIndex * readings.length + readingIndex, tier, expression, groups, reference });
    });
  });
  const plans = SEARCH_GROUPS.map((group) => ({
    anyTier: readings
      .filter(({ groups }) => groups.includes(group))
      .map(({ anyTier }) => anyTier)
      .join(' OR '),
    probes: Object.fromEntries(
      probes.flatMap(({ groups, expression }, index) => (groups.includes(group) ? [[index, expression]] : [])),
    ),
  }));

  const rows = await database.query<MatchRow>(MATCHES_SQL, [JSON.stringify(plans), hitLimit]);
  const results = new Map<SearchGroup, GroupResult>();
  for (const { groupIndex, totalCount, probeIndex, id, name, details } of rows) {
    const group = SEARCH_GROUPS[groupIndex] as SearchGroup;
    const result = results.get(group) ?? { group, totalCount, hits: [] };
    results.set(group, result);
    if (result.hits.length === hitLimit) continue;
    const { rank, tier, reference } = probes[probeIndex] as Probe;
    result.hits.push({ group, id, name, details: JSON.parse(details), rank, tier, reference } as SearchHit);
  }
  return [...results.values()];
}
