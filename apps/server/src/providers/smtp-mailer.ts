import {createTransport} from 'nodemailer';
import * as z from 'zod';
import {ProviderUnavailableError, RecipientRejectedError, type Mailer} from './provider-types.ts';
import {redactError} from './redact-error.ts';

const TIMEOUT_MS = 15_000;

/**
 * RFC 3463 status 5.1.x or 5.2.x names the mailbox as the cause. Other 5xx replies to RCPT TO, such as "relaying
 * denied", come from this server's settings and succeed once those are corrected.
 */
const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^55\d[ -]5\.[12]\./),
});

interface SmtpOptions {
  host: string;
  port: number;
  /** Whether the connection starts with TLS. Otherwise STARTTLS is required. */
  isImplicitTls: boolean;
  user: string | undefined;
  password: string | undefined;
  sender: {name: string; address: string};
}

/** Sends only over TLS with a verified certificate. */
export function createSmtpMailer({host, port, isImplicitTls, user, password, sender}: SmtpOptions): Mailer {
  const transport = createTransport({
    host,
    port,
    secure: isImplicitTls,
    requireTLS: true,
    tls: {rejectUnauthorized: true},
    auth: user === undefined ? undefined : {user, pass: password},
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async sendMail({recipient, subject, text}) {
      try {
        // The object form keeps nodemailer from parsing `recipient` as a list of addresses.
        await transport.sendMail({from: sender, to: {name: '', address: recipient}, subject, text});
      } catch (error) {
        if (recipientRejectionSchema.safeParse(error).success) {
          throw new RecipientRejectedError(`SMTP server ${host} permanently rejected the recipient`);
        }
        // The server's reply can quote the recipient.
        throw new ProviderUnavailableError(
          `sending mail through ${host}:${port} failed: ${redactError(error).message}`,
        );
      }
    },
  };
}
