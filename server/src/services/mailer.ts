import { createTransport } from 'nodemailer';
import type { Logger } from 'pino';
import type { Config } from '../config.js';
import { ApiError } from '../http/apiError.js';

/** Shorter than the app's 10 s request timeout, so that it receives the 503. */
const SMTP_TIMEOUT_MS = 8_000;

/** The SMTP replies for a malformed address, an unknown mailbox and a domain without mail. */
const INVALID_RECIPIENT_REPLY_PATTERN = /^(501|550|551|553|556)\b/;
/** A policy refusal, such as a denied relay, concerns this server and not the address. */
const POLICY_REPLY_PATTERN = /^\d{3}[ -]5\.7\./;

export interface Mailer {
  sendMail(recipient: string, content: { subject: string; text: string }): Promise<void>;
}

function isRecipientRejected(error: unknown): boolean {
  const { rejected, response } = error as { rejected?: string[]; response?: string };
  if (!rejected?.length) return false;
  // nodemailer rejects some malformed addresses without contacting the mail server.
  if (!response) return true;
  return INVALID_RECIPIENT_REPLY_PATTERN.test(response) && !POLICY_REPLY_PATTERN.test(response);
}

export function createMailer(config: Config, logger: Logger): Mailer {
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
        if (isRecipientRejected(error)) {
          logger.warn({ err: error }, 'A recipient was rejected');
          throw new ApiError('invalid_request', 'email: Cannot receive mail');
        }
        throw new ApiError(
          'mail_unavailable',
          'The mail server did not accept the message. Retry later.',
          { cause: error },
        );
      }
    },
  };
}
