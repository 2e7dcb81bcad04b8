import { type ErrorCode, getErrorCode } from '@/core/errors';

import { CHAT_ERROR_MESSAGES } from './chat-error-messages';

export const ERROR_MESSAGES: Record<ErrorCode, string> = {
  ...CHAT_ERROR_MESSAGES,
  aborted: 'Cancelled.',
  photoMissing: 'A photo is no longer in your library.',
  photoUnavailable: 'A photo couldn’t be loaded. Check your connection and photo access.',
  photoUnreadable: 'A photo is damaged or in a format that can’t be opened.',
  photoTooLarge: 'A photo is larger than 250 megapixels.',
  modelUnavailable: 'Automatic alignment couldn’t start. Try again, or place the markers yourself.',
  workerCrashed: 'That stopped unexpectedly. Close other apps or tabs and try again.',
  storageFull: 'Not enough space. Delete a project or free up some storage, then try again.',
  storageBlocked: 'This browser window can’t store videos. Use a window that isn’t private.',
  shareRefused: 'Your browser won’t share this video. It may be too large, so download it instead.',
  encoderUnsupported: 'This device can’t make a video with these settings.',
  encodingFailed: 'The export stopped unexpectedly. Try again, or choose a lower resolution.',
  exportEmpty: 'There are no aligned photos to export.',
  exportOverLimit: 'Free videos have up to 10 photos. Choose 10 photos, or upgrade to Pro.',
  exportTooLong: 'A video can be up to 10 minutes long. Repeat it fewer times or speed it up.',
  microphoneMissing: 'Connect a microphone and try again, or use Tap tempo instead.',
  microphoneBusy: 'A call or another app is using the microphone. Try again when it’s free.',
  interrupted: 'That was interrupted. Keep Beatlock open and try again.',
  billingUnreachable: 'The store couldn’t be reached. Check your connection and try again.',
  purchaseCancelled: 'The purchase was cancelled.',
  permissionDenied: 'Beatlock doesn’t have permission for that. You can allow it in Settings.',
};

/** Returns user-facing text for any thrown value. Exception text never reaches a screen. */
export function describeError(error: unknown): string {
  const code = getErrorCode(error);
  return code ? ERROR_MESSAGES[code] : 'Something went wrong. Please try again.';
}
