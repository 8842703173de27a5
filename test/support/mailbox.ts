import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { waitUntil } from './wait';

interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** A real SMTP server on a free loopback port. */
export async function startMailbox() {
  const messages: ReceivedMail[] = [];
  const readMessages = new Set<ReceivedMail>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream, { skipTextToHtml: true }).then(({ subject, text, html }) => {
        messages.push({ to: session.envelope.rcptTo[0].address, subject, text, html });
        callback();
      }, callback);
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  // A sender that a test kills resets its connection in the middle of a message.
  smtpServer.on('error', () => {});

  /** Waits for a matching mail that no earlier call has returned. */
  async function readMail(to: string, subject = /./) {
    const mail = await waitUntil(`a mail to ${to} with subject ${subject}`, () =>
      messages.find(
        (message) =>
          message.to === to && subject.test(message.subject) && !readMessages.has(message),
      ),
    );
    readMessages.add(mail);
    return mail;
  }

  return {
    url: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    messages,
    readMail,
    readCode: async (to: string, subject: RegExp) =>
      /^\d{6}$/m.exec((await readMail(to, subject)).text)![0],
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
