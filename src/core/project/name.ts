import { MAX_PROJECT_NAME_LENGTH } from './schema';

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Shortens `name` so that it fits the limit together with `suffix`, without splitting a character. */
export function truncateProjectName(name: string, suffix = ''): string {
  const prefix = name.slice(0, MAX_PROJECT_NAME_LENGTH - suffix.length);
  return prefix.replace(TRAILING_HIGH_SURROGATE, '') + suffix;
}
