import { Asset } from 'expo-asset';

const assetContext = require.context('../../assets/generated', true, /\.(db|geo|html)$/);

export { default as bundledState } from '../../assets/generated/datasetState.json';

export function getGeneratedAsset(relativePath: string): Asset {
  return Asset.fromModule(assetContext<number>(`./${relativePath}`));
}
