import type { Size } from '@/core/geometry/types';
import type { AssetAvailability } from '@/core/photo/availability';
import type { Coordinates } from '@/core/photo/metadata';
import type { AssetRevision } from '@/core/photo/revision';

export type PhotoPermission = 'undetermined' | 'denied' | 'limited' | 'granted';

export type { AssetAvailability };

export interface Album {
  readonly id: string;
  readonly title: string;
  readonly assetCount: number;
  /** The order in which the picker first shows the album. Defaults to `newestFirst`. */
  readonly order?: AssetQuery['order'];
}

export interface LibraryAsset {
  readonly id: string;
  /** Sort key in epoch milliseconds, or null when the capture time is unknown. */
  readonly captureTimeMs: number | null;
}

/** The size is that of the upright photo. */
export interface AssetMetadata extends Size {
  /** Wall-clock time at the capture's location: `2024-05-31T23:30:00`. */
  readonly takenAt: string | null;
  readonly gps: Coordinates | null;
}

export interface AssetQuery {
  /** Null selects the whole library. */
  readonly albumId: string | null;
  readonly offset: number;
  readonly limit: number;
  readonly order: 'newestFirst' | 'oldestFirst';
  /** Inclusive bounds of `captureTimeMs`. */
  readonly timeRange?: { readonly startMs: number; readonly endMs: number };
}

export interface ImportFailure {
  readonly fileName: string;
  readonly reason: 'empty' | 'notImage' | 'corrupt' | 'tooLarge' | 'storageFull' | 'interrupted';
}

export interface ImportResult {
  /** In the order of the files. Files with equal content have the same id. */
  readonly assets: readonly LibraryAsset[];
  readonly failures: readonly ImportFailure[];
}

/** Present where the app keeps its own copies of photos, that is, in a browser. */
export interface PhotoImporter {
  /** A directory in `webkitRelativePath` becomes an album. After an abort, returns what is done. */
  importFiles(
    files: readonly File[],
    options?: { signal?: AbortSignal; onProgress?(finishedCount: number): void },
  ): Promise<ImportResult>;
  /** Returns every added photo, newest first. */
  listAssetIds(): Promise<string[]>;
  removeAssets(assetIds: readonly string[]): Promise<void>;
  getByteCount(): Promise<number>;
}

export interface PhotoLibrary {
  readonly importer: PhotoImporter | null;
  getPermission(): Promise<PhotoPermission>;
  requestPermission(): Promise<PhotoPermission>;
  /** Opens the system's selection of photos under limited access. */
  manageLimitedAccess(): Promise<void>;
  listAlbums(): Promise<Album[]>;
  /** A page shorter than `limit` is the last one. */
  listAssets(query: AssetQuery): Promise<LibraryAsset[]>;
  /** Returns a URI for expo-image that is cheap to show in a grid. */
  getThumbnailUri(assetId: string, signal?: AbortSignal): Promise<string>;
  /** May read or download the original: keep it out of grids. */
  getMetadata(assetId: string): Promise<AssetMetadata>;
  /** Returns one value for each id, in order. */
  getAvailability(assetIds: readonly string[]): Promise<AssetAvailability[]>;
  /** Absent where an id always names the same pixels. Gives null for a photo that it cannot read. */
  getRevision?(assetId: string): Promise<AssetRevision | null>;
  /** Makes a `remote` photo available. Rejects with `photoUnavailable`. */
  downloadAsset(assetId: string): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void;
}
