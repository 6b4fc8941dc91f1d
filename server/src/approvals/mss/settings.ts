import { readFileSync } from 'node:fs';
import { createSecureContext } from 'node:tls';
import { z } from 'zod';
import { readCertificates } from './certificates.ts';

const loopback = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const required = 'is required once any MSS_ setting is given';

// Every message carries the password, so none may cross a network in the clear.
const operatorUrl = z.string(required).refine((text) => {
  const url = URL.parse(text);
  return url?.protocol === 'https:' || (url?.protocol === 'http:' && loopback.test(url.hostname));
}, 'give an https address, or an http one on this machine');

function pemFile<Value>(holding: string, read: (pem: string) => Value): z.ZodType<Value, string> {
  return z.string(required).transform((path, context) => {
    try {
      return read(readFileSync(path, 'utf8'));
    } catch (error) {
      context.addIssue(`give a PEM file with ${holding} (${(error as Error).message})`);
      return z.NEVER;
    }
  });
}

const uri = z.url('give a URI').optional();
/** The hash, the reference and the words around them, and a few letters of the title. */
const shortestText = 104;

export const mssSettings = z
  .object({
    MSS_SIGN_URL: operatorUrl,
    MSS_STATUS_URL: operatorUrl,
    MSS_AP_ID: z.string(required),
    MSS_AP_PASSWORD: z.string(required),
    MSS_TRUST_FILE: pemFile("the authorities' certificates", readCertificates),
    MSS_CLIENT_CERT_FILE: pemFile('a certificate and its key', (pem) =>
      createSecureContext({ cert: pem, key: pem }),
    ).optional(),
    MSS_SOAP_VERSION: z.enum(['1.1', '1.2']).default('1.2'),
    MSS_POLL_S: z.coerce.number('give a number of seconds').positive().max(30).default(2),
    MSS_WRAPPER_NAMESPACE: uri,
    MSS_MSSP_URI: uri,
    MSS_PROFILE: uri,
    MSS_FORMAT: uri,
    MSS_LANGUAGE: z.string().length(2, 'give two letters, such as EN').optional(),
    MSS_TEXT_PREFIX: z.string().default(''),
    MSS_TEXT_LENGTH: z.coerce.number('give a number of characters').int().default(239),
    MSS_KEY_USAGE: z.enum(['nonRepudiation', 'digitalSignature']).default('nonRepudiation'),
  })
  .refine((given) => given.MSS_TEXT_LENGTH - given.MSS_TEXT_PREFIX.length >= shortestText, {
    path: ['MSS_TEXT_LENGTH'],
    message: `must leave ${shortestText} characters after MSS_TEXT_PREFIX`,
  });

export type MssSettings = z.output<typeof mssSettings>;

export function isMssConfigured(env: NodeJS.ProcessEnv): boolean {
  return Object.keys(mssSettings.shape).some((name) => env[name]?.trim());
}
