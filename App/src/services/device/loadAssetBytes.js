import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads a bundled asset. An Android release asset has no URL until it is copied to the cache. */
export async function loadAssetBytes(assetModule) {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return new File(asset.localUri).bytes();
}
