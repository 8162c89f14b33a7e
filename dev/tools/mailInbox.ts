import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { SignInCode } from '../signInCode';
import { LOOPBACK_HOST, startListening } from './ports';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

export interface MailInbox {
  smtpUrl: string;
  /** Returns the newest code sent to `email`, or to anyone when `email` is omitted. */
  findLatestCode(email?: string): SignInCode | null;
  stop(): Promise<void>;
}

/** Starts a loopback SMTP server that records sign-in codes and relays nothing. */
export async function startMailInbox(
  onCode?: (signInCode: SignInCode) => void,
): Promise<MailInbox> {
  const signInCodes: SignInCode[] = [];

  function recordMessage(email: string | undefined, text: string | undefined): void {
    const code = text?.match(SIGN_IN_CODE_PATTERN)?.[0];
    if (email === undefined || code === undefined) return;
    signInCodes.push({ email, code });
    onCode?.({ email, code });
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((message) => {
        recordMessage(session.envelope.rcptTo[0]?.address, message.text);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error: Error) => console.error(`Mail inbox error: ${error.message}`));
  const port = await startListening(smtpServer.server);

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${port}`,
    findLatestCode: (email) =>
      signInCodes.findLast((entry) => email === undefined || entry.email === email) ?? null,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
