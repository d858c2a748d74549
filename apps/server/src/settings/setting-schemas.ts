import {createPrivateKey, type KeyObject} from 'node:crypto';
import {accessSync, constants, readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import * as z from 'zod';
import {TOKEN_KEY_BYTE_LENGTH} from '../providers/token-cipher.ts';

const MAX_PORT = 65_535;

export function createIntegerSchema(max: number): z.ZodType<number> {
  const error = `must be an integer from 0 to ${max}`;
  return z.coerce.number({error}).int({error}).min(0, {error}).max(max, {error});
}

export function createListSchema<Item>(itemSchema: z.ZodType<Item, string>): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((text) => text.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema));
}

/** The value is a path, and the result is what `loadPath` returns for it. */
function createPathSchema<Result>(loadPath: (path: string) => Result, description: string): z.ZodType<Result, string> {
  return z.string().transform((path, context) => {
    try {
      return loadPath(path);
    } catch (error) {
      context.addIssue(`must be the path of ${description} (${(error as Error).message})`);
      return z.NEVER;
    }
  });
}

export const portSchema = createIntegerSchema(MAX_PORT);

export const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE',
});

export const httpsUrlSchema = z
  .url({protocol: /^https$/, error: 'must be an https URL'})
  .transform((url) => url.replace(/\/$/, ''));

export const emailSchema = z.email({error: 'must be an email address'});

export const ipRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must list IP addresses or CIDR ranges',
});

export const encryptionKeySchema = z
  .string()
  .transform((text) => Buffer.from(text, 'base64'))
  .refine((key) => key.length === TOKEN_KEY_BYTE_LENGTH, `must list base64 keys of ${TOKEN_KEY_BYTE_LENGTH} bytes`);

export const pemFileSchema = createPathSchema((path) => readFileSync(path, 'utf8'), 'a PEM file');

export const p256KeyFileSchema = createPathSchema((path) => createPrivateKey(readFileSync(path)), 'a private key').pipe(
  z.custom<KeyObject>().refine((key) => key.asymmetricKeyDetails?.namedCurve === 'prime256v1', 'must hold a P-256 key'),
);

/** The directory is never created, so that a missing volume does not silently become a directory on the root disk. */
export const writableDirectorySchema = createPathSchema((path) => {
  accessSync(`${path}/`, constants.W_OK);
  return resolve(path);
}, 'a writable directory');
