/** `remote` is in iCloud and can be downloaded; `inaccessible` is behind withdrawn access. */
export type AssetAvailability = 'available' | 'remote' | 'inaccessible' | 'missing';

export interface AvailabilitySource {
  /** Returns one value for each id, in order. */
  getAvailability(assetIds: readonly string[]): Promise<AssetAvailability[]>;
}

/** Returns the availability by asset id. Assets that are `available` have no entry. */
export async function readAvailability(
  source: AvailabilitySource,
  assetIds: readonly string[],
): Promise<Map<string, AssetAvailability>> {
  const values = await source.getAvailability(assetIds);
  const entries = assetIds.map((assetId, index) => [assetId, values[index] ?? 'missing'] as const);
  return new Map(entries.filter(([, value]) => value !== 'available'));
}
