const MAX_NAME_LENGTH = 60;
const DEFAULT_NAME = 'Beatlock video';
/** Control characters, text direction overrides, and characters that file systems or URIs reserve. */
const UNSAFE_CHARACTERS_PATTERN = /[^ -~\u00a0-\uffff]|[\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#]/g;

/** Returns the name under which a video titled by the user is saved or shared. */
export function getVideoFileName(title: string): string {
  const safeTitle = title.replace(UNSAFE_CHARACTERS_PATTERN, ' ').replace(/\s+/g, ' ');
  const name = [...safeTitle]
    .slice(0, MAX_NAME_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${name || DEFAULT_NAME}.mp4`;
}
