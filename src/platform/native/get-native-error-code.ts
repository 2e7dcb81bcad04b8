/** Returns the `code` of an Expo module's rejection, for example `ERR_ASSET_NOT_FOUND`. */
export function getNativeErrorCode(error: unknown): string | null {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : null;
}
