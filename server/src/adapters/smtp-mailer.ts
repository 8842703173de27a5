import { createTransport } from 'nodemailer';
import type { Mailer } from '../context';

// With the default timeouts, of up to 10 minutes, an unresponsive server would block other jobs.
const CONNECTION_TIMEOUT_MS = 15_000;
const INACTIVITY_TIMEOUT_MS = 60_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: INACTIVITY_TIMEOUT_MS,
  });
  return {
    send: async (message) => {
      await transport.sendMail({ ...message, from });
    },
  };
}
