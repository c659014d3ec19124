import { type GeometryAssetName, type GeometryAssets, type GeometryLoader, getGeometryAssetPath } from './assets';

/** Reads and parses each asset once. A failed read is not cached, so that it can be retried. */
export function createGeometryLoader(readText: (assetPath: string) => Promise<string>): GeometryLoader {
  const assetCache = new Map<GeometryAssetName, Promise<unknown>>();

  async function readAsset(name: GeometryAssetName): Promise<unknown> {
    return JSON.parse(await readText(getGeometryAssetPath(name)));
  }

  return <Name extends GeometryAssetName>(name: Name) => {
    let asset = assetCache.get(name);
    if (!asset) {
      asset = readAsset(name);
      assetCache.set(name, asset);
      asset.catch(() => assetCache.delete(name));
    }
    return asset as Promise<GeometryAssets[Name]>;
  };
}
