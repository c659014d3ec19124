import { File } from 'expo-file-system';

import { getGeneratedAsset } from '../generatedAssets';
import type { AssetService } from '../services';

/** On Android this extracts the asset from the app package on first use. */
export async function getAssetFile(relativePath: string): Promise<File> {
  const { localUri } = await getGeneratedAsset(relativePath).downloadAsync();
  if (!localUri) throw new Error(`Asset ${relativePath} has no local URI`);
  return new File(localUri);
}

export const deviceAssets: AssetService = {
  readText: async (relativePath) => (await getAssetFile(relativePath)).text(),
};
