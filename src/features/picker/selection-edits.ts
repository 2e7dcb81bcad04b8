import type { LibraryAsset } from '@/services/photo-library';

/** Photos without a capture time come first, as in the library. Ties keep the order of `assets`. */
export function sortOldestFirst(assets: readonly LibraryAsset[]): LibraryAsset[] {
  const getSortKey = (asset: LibraryAsset): number =>
    asset.captureTimeMs ?? Number.MIN_SAFE_INTEGER;
  return [...assets].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Appends each of `additions` whose id is new. */
export function mergeAssets(
  assets: readonly LibraryAsset[],
  additions: readonly LibraryAsset[],
): LibraryAsset[] {
  const additionsById = new Map(additions.map((asset) => [asset.id, asset]));
  for (const { id } of assets) additionsById.delete(id);
  return assets.concat([...additionsById.values()]);
}

/** Appends `additions` oldest first, up to `capacity`. Selected photos keep their numbers. */
export function extendSelection(
  selected: readonly LibraryAsset[],
  additions: readonly LibraryAsset[],
  capacity: number,
): { assets: LibraryAsset[]; isTruncated: boolean } {
  const merged = mergeAssets(selected, sortOldestFirst(additions));
  const assets = merged.slice(0, Math.max(capacity, selected.length));
  return { assets, isTruncated: assets.length < merged.length };
}
