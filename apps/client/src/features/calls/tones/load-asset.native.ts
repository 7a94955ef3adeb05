import { Asset } from 'expo-asset';

export async function loadAssetUri(assetModule: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(assetModule).downloadAsync();
  return localUri ?? uri;
}
