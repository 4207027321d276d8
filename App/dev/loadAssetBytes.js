import { Asset } from 'expo-asset';

export async function loadAssetBytes(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
