import {createTransport} from 'nodemailer';
import * as z from 'zod';
import {ProviderUnavailableError, RecipientRejectedError, type Mailer} from './provider-types.ts';
import {redactError} from './redact-error.ts';

const IMPLICIT_TLS_PORT = 465;
const TIMEOUT_MS = 15_000;

/**
 * RFC 3463 status 5.1.x or 5.2.x names the mailbox as the cause. Other 5xx replies to RCPT TO, such as "relaying
 * denied", come from this server's settings and succeed once those are corrected.
 */
const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  response: z.string().regex(/^55\d[ -]5\.[12]\./),
});

export interface SmtpOptions {
  host: string;
  port: number;
  user: string | undefined;
  password: string | undefined;
  sender: {name: string; address: string};
}

/** Port 465 uses implicit TLS, and any other port requires STARTTLS. The certificate is always verified. */
export function createSmtpMailer({host, port, user, password, sender}: SmtpOptions): Mailer {
  const transport = createTransport({
    host,
    port,
    secure: port === IMPLICIT_TLS_PORT,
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
