/** Limits that the functions enforce and the screens explain. */
export const CHAT_LIMITS = {
  handleLength: { min: 3, max: 20 },
  passwordLength: { min: 8, max: 128 },
  maxTitleLength: 60,
  maxMemberCount: 50,
  maxChatCount: 100,
  maxBlockedUserCount: 500,
  maxDurationSec: 600,
  maxVideoByteCount: 2_000_000_000,
} as const;

export const COPY_PAGE_SIZE = 20;

/** Applies to each call, and to an upload that reports no progress. */
export const CALL_TIMEOUT_MS = 15_000;

export const SIGN_IN_CODE = { digitCount: 6, lifetimeMinutes: 10, maxAttemptCount: 5 } as const;

/** Events allowed in one hour. */
export const HOURLY_LIMITS = {
  codeRequestsPerEmail: 5,
  codeRequestsPerClient: 20,
  failedAttemptsPerEmail: 10,
  failedAttemptsPerClient: 30,
  invitesPerUser: 100,
} as const;
