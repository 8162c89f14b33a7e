import { createTransport } from 'nodemailer';
import type { Config } from '../config.js';
import { ApiError } from '../http/apiError.js';

/** Shorter than the app's 10 s request timeout, so that it receives the 503. */
const SMTP_TIMEOUT_MS = 8_000;

export interface Mailer {
  sendMail(recipient: string, content: { subject: string; text: string }): Promise<void>;
}

export function createMailer(config: Config): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(recipient, content) {
      try {
        await transport.sendMail({
          ...content,
          from: config.MAIL_FROM,
          to: { name: '', address: recipient },
        });
      } catch (error) {
        throw new ApiError(
          'mail_unavailable',
          'The mail server did not accept the message. Retry later.',
          { cause: error },
        );
      }
    },
  };
}
