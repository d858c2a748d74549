import {setDefaultCACertificates} from 'node:tls';
import {inspect} from 'node:util';
import {beforeAll, expect, onTestFinished, test} from 'vitest';
import {ProviderUnavailableError, RecipientRejectedError} from '../../src/providers/provider-types.ts';
import {createSmtpMailer} from '../../src/providers/smtp-mailer.ts';
import {SMTP_ACCOUNT, startSmtpServer} from '../support/smtp-server.ts';
import {createTlsCertificate} from '../support/tls-certificate.ts';

const MESSAGE = {recipient: 'mei@example.com', subject: 'Account deleted', text: 'Goodbye'};
const TLS_MODES = [
  ['STARTTLS', false],
  ['implicit TLS', true],
];

let trustedCertificate;

beforeAll(async () => {
  trustedCertificate = await createTlsCertificate();
  setDefaultCACertificates([trustedCertificate.cert]);
});

async function startMailer({certificate = trustedCertificate, isImplicitTls = false, ...serverOptions} = {}) {
  const server = await startSmtpServer(certificate, {secure: isImplicitTls, ...serverOptions});
  onTestFinished(server.stop);
  const sender = {name: 'Operator', address: 'support@notes.example'};
  return {
    server,
    mailer: createSmtpMailer({host: '127.0.0.1', port: server.port, isImplicitTls, ...SMTP_ACCOUNT, sender}),
  };
}

function startRejectingMailer(responseCode, reply) {
  return startMailer({
    onRcptTo: (_address, _session, callback) => callback(Object.assign(new Error(reply), {responseCode})),
  });
}

test.each(TLS_MODES)('authenticates and sends over %s', async (_mode, isImplicitTls) => {
  const {server, mailer} = await startMailer({isImplicitTls});

  await mailer.sendMail(MESSAGE);

  expect(server.messages).toEqual([
    {
      isSecure: true,
      sender: 'support@notes.example',
      recipients: ['mei@example.com'],
      source: expect.stringMatching(/Subject: Account deleted.*Goodbye/s),
    },
  ]);
});

test('refuses a server without STARTTLS', async () => {
  const {server, mailer} = await startMailer({disabledCommands: ['STARTTLS'], allowInsecureAuth: true});

  await expect(mailer.sendMail(MESSAGE)).rejects.toThrow(ProviderUnavailableError);
  expect(server.messages).toEqual([]);
});

test.each(TLS_MODES)('refuses an untrusted certificate over %s', async (_mode, isImplicitTls) => {
  const {server, mailer} = await startMailer({certificate: await createTlsCertificate(), isImplicitTls});

  await expect(mailer.sendMail(MESSAGE)).rejects.toThrow(ProviderUnavailableError);
  expect(server.messages).toEqual([]);
});

test.each([
  [550, '5.1.1 No such mailbox', RecipientRejectedError],
  [450, '4.2.0 Try again later', ProviderUnavailableError],
  [554, '5.7.1 Relay access denied', ProviderUnavailableError],
])('classifies the reply %i %s', async (responseCode, reply, expectedErrorClass) => {
  const {mailer} = await startRejectingMailer(responseCode, reply);

  await expect(mailer.sendMail(MESSAGE)).rejects.toThrow(expectedErrorClass);
});

test('omits the recipient from its error when the reply quotes it', async () => {
  const {mailer} = await startRejectingMailer(450, '4.2.0 <mei@example.com> is greylisted');

  const error = await mailer.sendMail(MESSAGE).catch((reason) => reason);

  expect(error.message).toContain('responseCode=450');
  expect(inspect(error, {depth: null})).not.toContain('mei@example.com');
});
