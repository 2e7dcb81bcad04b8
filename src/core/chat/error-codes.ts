/** Reasons for which a function refuses a call. They travel in the error's `details.reason`. */
export const REFUSAL_REASONS = [
  'invalidInput',
  'sessionExpired',
  'accountDisabled',
  'emailUnverified',
  'emailNotSent',
  'codeIncorrect',
  'codeExpired',
  'rateLimited',
  'handleRequired',
  'handleTaken',
  'handleAlreadySet',
  'userNotFound',
  'notMember',
  'notOwner',
  'notSender',
  'idConflict',
  'videoNotFound',
  'memberLimitReached',
  'chatLimitReached',
  'blockLimitReached',
] as const;

export type RefusalReason = (typeof REFUSAL_REASONS)[number];

export type ChatErrorCode =
  | RefusalReason
  | 'wrongCredentials'
  | 'emailInUse'
  | 'weakPassword'
  | 'chatUnreachable'
  | 'chatTimeout'
  | 'uploadFailed'
  | 'videoTooLarge';
