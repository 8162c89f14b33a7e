import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** Starts an SMTP server on loopback that records the messages it receives. */
export async function startInbox(port = 0) {
  const messages: { recipient?: string; text?: string }[] = [];
  const rejectionsByRecipient = new Map<string, { responseCode: number; message: string }>();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    onRcptTo({ address }, _session, callback) {
      const rejection = rejectionsByRecipient.get(address);
      callback(rejection && Object.assign(new Error(), rejection));
    },
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        messages.push({ recipient: session.envelope.rcptTo[0]?.address, text: mail.text });
        callback();
      }, callback);
    },
  });
  smtpServer.listen(port, '127.0.0.1');
  await once(smtpServer.server, 'listening');

  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    rejectionsByRecipient,
    getLatestCode(email: string) {
      const code = messages.findLast(({ recipient }) => recipient === email)?.text?.match(/\d{6}/);
      if (!code) throw new Error(`No code was sent to ${email}`);
      return code[0];
    },
    stop: () => new Promise<void>((resolve) => smtpServer.close(() => resolve())),
  };
}
