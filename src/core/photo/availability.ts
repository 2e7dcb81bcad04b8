/** `remote` is in iCloud and can be downloaded; `inaccessible` is behind withdrawn access. */
export type AssetAvailability = 'available' | 'remote' | 'inaccessible' | 'missing';
