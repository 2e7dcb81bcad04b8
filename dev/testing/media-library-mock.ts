// Replaces expo-media-library and its legacy entry in Jest. Results and error codes follow the
// library's Swift and Kotlin sources.
import { Platform } from 'react-native';

import type { PhotoPermission } from '@/services/photo-library';

export interface MockAsset {
  id: string;
  mediaType: 'image' | 'video';
  width: number;
  height: number;
  creationTime: number | null;
  modificationTime?: number;
  albumId?: string;
  exifTime?: string;
  location?: { latitude: number; longitude: number };
  isInCloud?: boolean;
}

const createState = () => ({
  permission: 'granted' as PhotoPermission,
  /** The user's answer to the system prompt. */
  promptResult: 'granted' as PhotoPermission,
  promptCount: 0,
  isOnline: true,
  assets: [] as MockAsset[],
  savedUris: [] as string[],
  listeners: new Set<() => void>(),
});

export const mockLibrary = createState();

export function resetMockLibrary(state: Partial<typeof mockLibrary> = {}): void {
  Object.assign(mockLibrary, createState(), state);
}

export function addMockAsset(fields: Partial<MockAsset> = {}): MockAsset {
  const index = mockLibrary.assets.length;
  const id =
    Platform.OS === 'ios'
      ? `ph://${index}/L0/001`
      : `content://media/external/images/media/${index}`;
  const asset: MockAsset = {
    ...{ id, mediaType: 'image', width: 3000, height: 4000, creationTime: null },
    ...fields,
  };
  mockLibrary.assets.push(asset);
  return asset;
}

function throwCodedError(code: string): never {
  throw Object.assign(new Error(code), { code });
}

function fetchAssets(): MockAsset[] {
  if (mockLibrary.permission === 'undetermined') mockLibrary.promptCount += 1;
  const canRead = ['granted', 'limited'].includes(mockLibrary.permission);
  return canRead ? mockLibrary.assets : throwCodedError('ERR_PERMISSION');
}

function findAsset(id: string): MockAsset {
  return fetchAssets().find((asset) => asset.id === id) ?? throwCodedError('ERR_ASSET_NOT_FOUND');
}

function downloadAsset(id: string): MockAsset {
  const asset = findAsset(id);
  if (asset.isInCloud && !mockLibrary.isOnline) throwCodedError('ERR_FAILED_TO_EXTRACT_URI');
  return Object.assign(asset, { isInCloud: false });
}

export const MediaType = { IMAGE: 'image' };
export const AssetField = { MEDIA_TYPE: 'mediaType', CREATION_TIME: 'creationTime' };

export class Album {
  constructor(readonly id: string) {}
}

export class Asset {
  static create = async (uri: string) => void mockLibrary.savedUris.push(uri);
  constructor(readonly id: string) {}
  getShape = async () => findAsset(this.id);
  getCreationTime = async () => findAsset(this.id).creationTime;
  getModificationTime = async () => findAsset(this.id).modificationTime ?? null;
  getUri = async () => downloadAsset(this.id).id;
  getLocation = async () => (Platform.OS === 'ios' && findAsset(this.id).location) || null;
  getIsInCloud = async () =>
    Platform.OS === 'ios' ? !!findAsset(this.id).isInCloud : throwCodedError('ERR_UNAVAILABLE');
  getExif = async () => {
    const tags = { DateTimeOriginal: downloadAsset(this.id).exifTime };
    return Platform.OS === 'ios' ? { '{Exif}': tags } : tags;
  };
}

export class Query {
  private assets = [...fetchAssets()];
  private filterAssets(predicate: (asset: MockAsset) => boolean): void {
    this.assets = this.assets.filter(predicate);
  }
  eq = (key: 'mediaType', value: string) => this.filterAssets((asset) => asset[key] === value);
  album = ({ id }: Album) => this.filterAssets(({ albumId }) => albumId === id);
  // BigInt rejects what a native integer parameter cannot hold.
  gte = (key: 'creationTime', min: number) =>
    this.filterAssets((asset) => asset[key]! >= BigInt(min));
  lte = (key: 'creationTime', max: number) =>
    this.filterAssets((asset) => asset[key]! <= BigInt(max));
  orderBy = ({ key, ascending }: { key?: 'creationTime'; ascending: boolean }) =>
    key && this.assets.sort((first, second) => (first[key]! - second[key]!) * (ascending ? 1 : -1));
  offset = (count: number) => this.assets.splice(0, count);
  limit = (count: number) => this.assets.splice(count);
  exeForMetadata = async () => this.assets;
}

export async function getPermissionsAsync() {
  const { permission } = mockLibrary;
  const status = permission === 'limited' ? 'granted' : permission;
  const privileges = { granted: 'all', limited: 'limited', denied: 'none', undetermined: 'none' };
  return { status, granted: status === 'granted', accessPrivileges: privileges[permission] };
}

export function requestPermissionsAsync() {
  if (mockLibrary.permission === 'undetermined') {
    mockLibrary.promptCount += 1;
    mockLibrary.permission = mockLibrary.promptResult;
  }
  return getPermissionsAsync();
}

export async function presentPermissionsPicker(): Promise<void> {
  mockLibrary.promptCount += 1;
}

export function addListener(listener: () => void) {
  fetchAssets();
  mockLibrary.listeners.add(listener);
  return { remove: () => mockLibrary.listeners.delete(listener) };
}

export async function getAlbumsAsync() {
  if (Platform.OS === 'ios' && mockLibrary.permission !== 'granted') {
    throwCodedError('E_NO_PERMISSIONS');
  }
  const albumIds = fetchAssets().flatMap(({ albumId }) => albumId ?? []);
  return [...new Set(albumIds)].map((id) => ({
    id,
    title: id,
    assetCount: albumIds.filter((albumId) => albumId === id).length,
  }));
}

export async function getAssetInfoAsync(mediaStoreId: string) {
  return findAsset(`content://media/external/images/media/${mediaStoreId}`);
}
