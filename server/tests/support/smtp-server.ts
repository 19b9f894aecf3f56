import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** Starts a local SMTP server that requires a password and refuses `refused@example.test`. */
export async function startSmtpServer() {
  const messages = [];
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(password === 'p@ss' ? null : new Error('Wrong password'), { user: username }),
    onRcptTo: ({ address }, _session, done) =>
      done(address === 'refused@example.test' ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      messages.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      done();
    },
  });
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  return {
    url: `smtp://mailer:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    messages,
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
