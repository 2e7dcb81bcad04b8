import { AppError } from '@/core/errors';
import type { PhotoLibrary } from '@/services/photo-library';

/** A granted library of 400 x 300 photos `asset-0`, `asset-1`, ..., taken daily from 1 Jan 2024. */
export function createMemoryPhotoLibrary(assetCount = 24): PhotoLibrary {
  const assets = Array.from({ length: assetCount }, (_, index) => ({
    id: `asset-${index}`,
    captureTimeMs: Date.UTC(2024, 0, 1 + index, 12),
  }));
  const assetsById = new Map(assets.map((asset) => [asset.id, asset]));
  return {
    importer: null,
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    manageLimitedAccess: async () => undefined,
    listAlbums: async () => [],
    async listAssets({ offset, limit, order, timeRange }) {
      const { startMs = -Infinity, endMs = Infinity } = timeRange ?? {};
      const matches = assets.filter(
        ({ captureTimeMs }) => captureTimeMs >= startMs && captureTimeMs <= endMs,
      );
      return (order === 'newestFirst' ? matches.reverse() : matches).slice(offset, offset + limit);
    },
    getThumbnailUri: async (assetId) => `file:///${assetId}.jpg`,
    async getMetadata(assetId) {
      const asset = assetsById.get(assetId);
      if (!asset) throw new AppError('photoMissing', `unknown assetId "${assetId}"`);
      const takenAt = new Date(asset.captureTimeMs).toISOString().slice(0, 19);
      return { width: 400, height: 300, takenAt, gps: null };
    },
    getAvailability: async (assetIds) =>
      assetIds.map((assetId) => (assetsById.has(assetId) ? 'available' : 'missing')),
    downloadAsset: async () => undefined,
    subscribeToChanges: () => () => undefined,
  };
}
