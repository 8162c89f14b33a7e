import { startApiServer } from './apiServer';
import { startMailInbox, type MailInbox } from './mailInbox';
import { createDatabaseIfMissing, dropDatabase, generateTemporaryDatabaseUrl } from './postgres';

export interface TestBackend {
  apiUrl: string;
  databaseUrl: string;
  mailInbox: MailInbox;
  getLatestCode(email: string): string;
  /** Stops the server and drops the database. */
  stop(): Promise<void>;
}

/** Starts the real server on a temporary database and free ports. */
export async function startTestBackend(): Promise<TestBackend> {
  const databaseUrl = generateTemporaryDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const mailInbox = await startMailInbox();

  async function releaseResources(): Promise<void> {
    await mailInbox.stop();
    await dropDatabase(databaseUrl);
  }

  function getLatestCode(email: string): string {
    const signInCode = mailInbox.findLatestCode(email);
    if (signInCode === null) throw new Error(`The inbox has no sign-in code for email ${email}`);
    return signInCode.code;
  }

  try {
    const apiServer = await startApiServer({ databaseUrl, smtpUrl: mailInbox.smtpUrl });
    return {
      apiUrl: apiServer.url,
      databaseUrl,
      mailInbox,
      getLatestCode,
      stop: () => apiServer.stop().then(releaseResources),
    };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
