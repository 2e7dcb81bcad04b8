import * as z from 'zod/mini';

import type { TextFieldProps } from '@/components/text-field';
import { emailSchema, handleSchema, passwordSchema, signInCodeSchema } from '@/core/chat/fields';
import { CHAT_LIMITS, SIGN_IN_CODE } from '@/core/chat/limits';
import type { ErrorCode } from '@/core/errors';
import { HANDLE_FORMAT_MESSAGE } from '@/utils/chat-error-messages';

export const EMPTY_VALUES = { email: '', password: '', newPassword: '', code: '', handle: '' };

export type FormValues = typeof EMPTY_VALUES;
export type FieldName = keyof FormValues;

interface FieldDefinition {
  readonly schema: z.ZodMiniType<string>;
  readonly invalidMessage: string;
  /** Refusals that are shown beside this field. */
  readonly errorCodes: readonly (ErrorCode | null)[];
  readonly inputProps: TextFieldProps;
}

const { passwordLength } = CHAT_LIMITS;

export const FIELDS: Record<FieldName, FieldDefinition> = {
  email: {
    schema: emailSchema,
    invalidMessage: 'Enter an email address like name@example.com.',
    errorCodes: ['emailInUse'],
    inputProps: { label: 'Email', inputMode: 'email', autoComplete: 'email' },
  },
  password: {
    schema: z.string().check(z.minLength(1)),
    invalidMessage: 'Enter your password.',
    errorCodes: ['wrongCredentials'],
    inputProps: { label: 'Password', secureTextEntry: true, autoComplete: 'current-password' },
  },
  newPassword: {
    schema: passwordSchema,
    invalidMessage: `Use ${passwordLength.min} to ${passwordLength.max} characters.`,
    errorCodes: ['weakPassword'],
    inputProps: {
      label: 'New password',
      hint: `At least ${passwordLength.min} characters.`,
      secureTextEntry: true,
      autoComplete: 'new-password',
    },
  },
  code: {
    schema: signInCodeSchema,
    invalidMessage: `Enter the ${SIGN_IN_CODE.digitCount} digits from the email.`,
    errorCodes: ['codeIncorrect', 'codeExpired'],
    inputProps: {
      label: 'Code',
      inputMode: 'numeric',
      autoComplete: 'one-time-code',
      autoFocus: true,
    },
  },
  handle: {
    schema: handleSchema,
    invalidMessage: HANDLE_FORMAT_MESSAGE,
    errorCodes: ['handleTaken'],
    inputProps: {
      label: 'Handle',
      hint: 'You can’t change it later.',
      placeholder: '@yourname',
      autoComplete: 'off',
      autoFocus: true,
    },
  },
};
