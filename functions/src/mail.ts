import * as logger from 'firebase-functions/logger';
import { defineSecret } from 'firebase-functions/params';

import { SIGN_IN_CODE } from '@/core/chat/limits';

import { createRefusal } from './refusal';

const smtpUrl = defineSecret('SMTP_URL');
const smtpSender = defineSecret('SMTP_SENDER');

export const mailSecrets = [smtpUrl, smtpSender];

export async function sendCodeMessage(email: string, code: string): Promise<void> {
  // Every function shares this bundle, and only one of them needs the library at its cold start.
  const { createSmtpTransport } = await import('./smtp-transport');
  try {
    await createSmtpTransport(smtpUrl.value()).sendMail({
      from: smtpSender.value(),
      to: { name: '', address: email },
      subject: `${code} is your Beatlock code`,
      text: [
        `Your Beatlock code is ${code}.`,
        `It works once and expires in ${SIGN_IN_CODE.lifetimeMinutes} minutes. Never share it.`,
        'If you didn’t ask for a code, you can ignore this message.',
      ].join('\n\n'),
    });
  } catch (error) {
    logger.error('SMTP delivery failed', error);
    throw createRefusal('emailNotSent', 'the SMTP server did not accept the message');
  }
}
