import { createStore, type StoreApi } from 'zustand';

import { AppError } from '@/core/errors';
import type { VideoFileStore, VideoWriter } from '@/core/export/types';
import type { PhotoLibrary, PhotoPermission } from '@/services/photo-library';

const LIMITED_PHOTO_COUNT_STEP = 6;
const LOW_FREE_BYTE_COUNT = 10_000;

export interface DeviceState {
  /** Null passes the platform's own permission through. */
  readonly photoPermission: PhotoPermission | null;
  /** Number of photos that each album lists under limited access. Manage raises it. */
  readonly limitedPhotoCount: number;
  /** `low` fails the check before an export, and `fillsUp` fails the export's last write. */
  readonly storage: 'normal' | 'low' | 'fillsUp';
}

/** Wraps real services to simulate permission states and low storage. */
export function createDeviceConditions(
  restoreControls?: (controls: StoreApi<DeviceState>) => Promise<void>,
) {
  const controls = createStore<DeviceState>(() => ({
    photoPermission: null,
    limitedPhotoCount: LIMITED_PHOTO_COUNT_STEP,
    storage: 'normal',
  }));
  const restoration = restoreControls?.(controls);

  async function loadState(): Promise<DeviceState> {
    await restoration;
    return controls.getState();
  }

  async function getVisiblePhotoCount(): Promise<number> {
    const { photoPermission, limitedPhotoCount } = await loadState();
    if (photoPermission === 'limited') return limitedPhotoCount;
    return photoPermission === 'denied' || photoPermission === 'undetermined' ? 0 : Infinity;
  }

  const wrapPhotoLibrary = (library: PhotoLibrary): PhotoLibrary => ({
    ...library,
    getPermission: async () => (await loadState()).photoPermission ?? library.getPermission(),
    async requestPermission() {
      const { photoPermission } = await loadState();
      if (photoPermission === 'undetermined') controls.setState({ photoPermission: null });
      return controls.getState().photoPermission ?? library.requestPermission();
    },
    async manageLimitedAccess() {
      const { photoPermission, limitedPhotoCount } = await loadState();
      if (photoPermission !== 'limited') return library.manageLimitedAccess();
      controls.setState({ limitedPhotoCount: limitedPhotoCount + LIMITED_PHOTO_COUNT_STEP });
    },
    async listAlbums() {
      const visibleCount = await getVisiblePhotoCount();
      const albums = await library.listAlbums();
      return albums.map((album) => ({
        ...album,
        assetCount: Math.min(album.assetCount, visibleCount),
      }));
    },
    async listAssets(query) {
      const limit = Math.min(query.limit, (await getVisiblePhotoCount()) - query.offset);
      return limit > 0 ? library.listAssets({ ...query, limit }) : [];
    },
    getAvailability: async (assetIds) =>
      (await getVisiblePhotoCount()) === 0
        ? assetIds.map(() => 'inaccessible')
        : library.getAvailability(assetIds),
    subscribeToChanges(listener) {
      const subscriptions = [library.subscribeToChanges(listener), controls.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  });

  const wrapVideoFileStore = (fileStore: VideoFileStore): VideoFileStore => ({
    ...fileStore,
    getFreeByteCount: async () =>
      (await loadState()).storage === 'low' ? LOW_FREE_BYTE_COUNT : fileStore.getFreeByteCount(),
  });

  const wrapVideoWriter = (writer: VideoWriter): VideoWriter => ({
    ...writer,
    async writeVideo(plan, options) {
      await writer.writeVideo(plan, options);
      const { storage } = await loadState();
      if (storage === 'fillsUp') throw new AppError('storageFull', 'storage is fillsUp');
    },
  });

  return { controls, wrapPhotoLibrary, wrapVideoFileStore, wrapVideoWriter };
}
