import { createTransport, type Transporter } from 'nodemailer';

import { CALL_TIMEOUT_MS } from '@/core/chat/limits';

/** nodemailer's defaults, 30 s to 10 minutes, outlast both the caller and the function. */
const DEFAULT_TIMEOUT_MS = (2 * CALL_TIMEOUT_MS) / 3;

export function createSmtpTransport(url: string, timeoutMs = DEFAULT_TIMEOUT_MS): Transporter {
  return createTransport({
    url,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
}
