import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Returns the `file:` URI of a Metro asset. A release build reads it from the app package. */
export async function downloadBundledAsset(moduleId: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`asset ${name} has no localUri`);
  return localUri;
}

export async function readBundledAsset(moduleId: number): Promise<Uint8Array> {
  return new File(await downloadBundledAsset(moduleId)).bytes();
}
