import { Asset } from 'expo-asset';

export async function loadPlaceTable(): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(require('@/assets/generated/places.bin')).uri);
  if (!response.ok) throw new Error(`${response.url} returned status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
