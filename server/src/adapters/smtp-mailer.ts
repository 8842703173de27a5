import { createTransport } from 'nodemailer';
import type { Mailer } from '../context';

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport(smtpUrl);
  return {
    send: async (message) => {
      await transport.sendMail({ ...message, from });
    },
  };
}
