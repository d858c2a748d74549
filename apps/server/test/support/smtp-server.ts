import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {SMTPServer} from 'smtp-server';

export const SMTP_ACCOUNT = {user: 'mailer', password: 'smtp-password'};

/** An SMTP server that offers STARTTLS with `certificate` and requires SMTP_ACCOUNT. */
export async function startSmtpServer(certificate, overrides = {}) {
  const messages = [];
  const server = new SMTPServer({
    ...certificate,
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({username, password}, _session, callback) {
      const isValid = username === SMTP_ACCOUNT.user && password === SMTP_ACCOUNT.password;
      callback(isValid ? null : new Error('Invalid credentials'), {user: username});
    },
    async onData(stream, {secure, envelope}, callback) {
      const recipients = envelope.rcptTo.map(({address}) => address);
      messages.push({isSecure: secure, sender: envelope.mailFrom.address, recipients, source: await text(stream)});
      callback();
    },
    ...overrides,
  });
  // A client that rejects the certificate aborts the handshake, which the server emits as an error.
  server.on('error', () => {});
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {port: listener.address().port, messages, stop: () => new Promise((resolve) => server.close(resolve))};
}
