import nodemailer from 'nodemailer';
import { SECOND } from '../../../utils/instant.ts';
import type { Settings } from '../settings.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailTransport {
  send(mail: Mail): Promise<void>;
}

const terminal: MailTransport = {
  send({ to, subject, text }) {
    process.stdout.write(
      `\n--- Mail to ${to} ---\nSubject: ${subject}\n\n${text}\n--- End of mail ---\n`,
    );
    return Promise.resolve();
  },
};

export function createTransport({ SMTP_URL, MAIL_FROM }: Settings): MailTransport {
  if (!SMTP_URL) return terminal;
  const smtp = nodemailer.createTransport({
    url: SMTP_URL,
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 20 * SECOND,
  });
  return {
    async send({ to, subject, text }) {
      await smtp.sendMail({ from: MAIL_FROM, to: { name: '', address: to }, subject, text });
    },
  };
}
