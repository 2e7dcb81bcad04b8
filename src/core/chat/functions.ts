import * as z from 'zod/mini';

import {
  chatTitleSchema,
  emailSchema,
  handleSchema,
  idSchema,
  passwordSchema,
  signInCodeSchema,
} from './fields';
import { CHAT_LIMITS } from './limits';
import { copyCursorSchema, copyPageSchema } from './records';

export const REPORT_REASONS = ['harassment', 'sexual', 'violence', 'spam', 'other'] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

const storagePathSchema = z.string().check(z.maxLength(400));

/** Input and output of each callable function. The client and the server both parse with these. */
export const FUNCTION_SCHEMAS = {
  requestSignInCode: { input: z.strictObject({ email: emailSchema }), output: z.null() },
  verifySignInCode: {
    input: z.strictObject({
      email: emailSchema,
      code: signInCodeSchema,
      newPassword: z.nullish(passwordSchema),
    }),
    output: z.object({ customToken: z.string() }),
  },
  reserveHandle: { input: z.strictObject({ handle: handleSchema }), output: z.null() },
  deleteAccount: { input: z.strictObject({}), output: z.null() },
  createChat: {
    input: z.strictObject({ chatId: idSchema, title: chatTitleSchema }),
    output: z.null(),
  },
  inviteByHandle: {
    input: z.strictObject({ chatId: idSchema, handle: handleSchema }),
    output: z.null(),
  },
  leaveChat: {
    input: z.strictObject({ chatId: idSchema }),
    output: z.object({ orphanedStoragePaths: z.array(storagePathSchema) }),
  },
  removeMember: { input: z.strictObject({ chatId: idSchema, userId: idSchema }), output: z.null() },
  registerSharedCopy: {
    input: z.strictObject({
      chatId: idSchema,
      copyId: idSchema,
      storagePath: storagePathSchema,
      durationSec: z.number().check(z.positive(), z.lte(CHAT_LIMITS.maxDurationSec)),
    }),
    output: z.null(),
  },
  listCopies: {
    input: z.strictObject({ chatId: idSchema, cursor: z.nullish(copyCursorSchema) }),
    output: copyPageSchema,
  },
  listSentVideos: {
    input: z.strictObject({ cursor: z.nullish(storagePathSchema) }),
    output: z.object({
      storagePaths: z.array(storagePathSchema),
      nextCursor: z.nullable(storagePathSchema),
    }),
  },
  deleteSharedCopy: {
    input: z.strictObject({ chatId: idSchema, copyId: idSchema }),
    output: z.null(),
  },
  blockUser: { input: z.strictObject({ userId: idSchema }), output: z.null() },
  unblockUser: { input: z.strictObject({ userId: idSchema }), output: z.null() },
  reportSharedCopy: {
    input: z.strictObject({ chatId: idSchema, copyId: idSchema, reason: z.enum(REPORT_REASONS) }),
    output: z.null(),
  },
} as const;

type Schemas = typeof FUNCTION_SCHEMAS;

export type FunctionName = keyof Schemas;
export type FunctionInput<Name extends FunctionName> = z.infer<Schemas[Name]['input']>;
export type FunctionOutput<Name extends FunctionName> = z.infer<Schemas[Name]['output']>;
