import * as z from 'zod/mini';

import { CHAT_LIMITS, SIGN_IN_CODE } from './limits';

const { handleLength, passwordLength, maxTitleLength } = CHAT_LIMITS;

/** Addresses and handles ignore case, outer spaces and a leading `@`. */
function normalizeIdentifier(text: string): string {
  return text.normalize('NFKC').trim().replace(/^@/, '').toLowerCase();
}

/** Safe as a Firestore document id and as a segment of a storage path. */
export const idSchema = z.string().check(z.regex(/^[A-Za-z0-9-]{1,128}$/));

export const emailSchema = z.pipe(
  z.string().check(z.overwrite(normalizeIdentifier), z.maxLength(254)),
  z.email({ pattern: /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+$/ }),
);

export const handleSchema = z.string().check(
  z.overwrite(normalizeIdentifier),
  z.minLength(handleLength.min),
  z.maxLength(handleLength.max),
  // Firestore reserves document ids of the form `__name__`.
  z.regex(/^[a-z0-9][a-z0-9._]*$/),
);

export const passwordSchema = z
  .string()
  .check(z.minLength(passwordLength.min), z.maxLength(passwordLength.max));

export const signInCodeSchema = z.string().check(
  z.overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, '')),
  z.length(SIGN_IN_CODE.digitCount),
  z.regex(/^\d+$/),
);

export const chatTitleSchema = z.string().check(
  z.overwrite((text) => text.replace(/\s+/g, ' ').trim()),
  z.minLength(1),
  z.maxLength(maxTitleLength),
);

/** UTC with milliseconds, so that string order equals time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });
