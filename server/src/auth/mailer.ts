import { createTransport } from 'nodemailer';

import { CODE_LIFETIME_MS, MINUTE_MS } from '../limits';

/** Shorter than the clients' request timeout, so that they report the real cause. */
const SMTP_TIMEOUT_MS = 8_000;

export interface Mailer {
  sendSignInCode(email: string, code: string): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      const message = {
        from,
        to: { name: '', address: email },
        subject: 'Your Tuckleaf sign-in code',
        text: [
          `Your Tuckleaf sign-in code is ${code}`,
          `It works once, for the next ${CODE_LIFETIME_MS / MINUTE_MS} minutes.`,
          "If you didn't ask for it, you can ignore this message.",
        ].join('\n\n'),
      };
      await transport.sendMail(message).catch((error: Error) => {
        // A mail server's refusal can quote the address or the message, and errors are logged.
        throw new Error(error.message.replaceAll(email, '[address]').replaceAll(code, '[code]'));
      });
    },
  };
}
