import type { DecodedIdToken } from 'firebase-admin/auth';
import {
  type CallableOptions,
  type CallableRequest,
  type HttpsFunction,
  onCall,
} from 'firebase-functions/https';

import {
  FUNCTION_SCHEMAS,
  type FunctionInput,
  type FunctionName,
  type FunctionOutput,
} from '@/core/chat/functions';

import { auth, hasErrorCode } from './admin';
import { createRefusal } from './refusal';

const DEFAULT_OPTIONS: CallableOptions = { maxInstances: 10 };

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

/** Returns null without a valid ID token. `onCall` alone does not check for revocation. */
export async function findCaller(request: CallableRequest): Promise<DecodedIdToken | null> {
  if (!request.auth) return null;
  try {
    return await auth.verifyIdToken(request.auth.rawToken, true);
  } catch (error) {
    if (hasErrorCode(error, ...INVALID_TOKEN_CODES)) return null;
    throw error;
  }
}

export async function requireCaller(request: CallableRequest): Promise<DecodedIdToken> {
  const caller = await findCaller(request);
  if (!caller) throw createRefusal('sessionExpired', 'ID token is missing, invalid or revoked');
  return caller;
}

function parseInput<Name extends FunctionName>(name: Name, data: unknown): FunctionInput<Name> {
  const result = FUNCTION_SCHEMAS[name].input.safeParse(data ?? {});
  if (result.success) return result.data as FunctionInput<Name>;
  const issues = result.error.issues.map(({ path, code }) => `${path.join('.') || 'data'} ${code}`);
  throw createRefusal('invalidInput', `invalid input of ${name}: ${issues.join(', ')}`);
}

/** Defines a function whose `handleCall` decides which callers to admit. */
export function definePublicFunction<Name extends FunctionName>(
  name: Name,
  options: CallableOptions,
  handleCall: (
    input: FunctionInput<Name>,
    request: CallableRequest,
  ) => Promise<FunctionOutput<Name>>,
): HttpsFunction {
  return onCall({ ...DEFAULT_OPTIONS, ...options }, (request) =>
    handleCall(parseInput(name, request.data), request),
  );
}

/** Defines a function for signed-in callers with a verified address. */
export function defineVerifiedFunction<Name extends FunctionName>(
  name: Name,
  handleCall: (input: FunctionInput<Name>, callerId: string) => Promise<FunctionOutput<Name>>,
): HttpsFunction {
  return onCall(DEFAULT_OPTIONS, async (request) => {
    const caller = await requireCaller(request);
    if (!caller.email_verified) throw createRefusal('emailUnverified', 'email_verified is false');
    return handleCall(parseInput(name, request.data), caller.uid);
  });
}
