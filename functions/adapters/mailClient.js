// Sends plain-text mail through the operator's SMTP server.
import { SECOND_MS } from '../domain/index.js';

const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

export function createMailClient({ smtpUrl, from }) {
  return {
    async sendMail({ to, subject, text }) {
      // Loaded on first use, so that other functions start without it.
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
