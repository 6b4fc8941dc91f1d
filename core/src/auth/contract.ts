import { z } from 'zod';
import { exactText, maxTitleLength, nothing, typedText } from '../contract/fields.ts';
import type { AreaContract } from '../contract/route.ts';
import { meSchema } from '../directory/contract.ts';

export const minPasswordLength = 10;
const maxPasswordBytes = 72;

/** bcrypt ignores whatever follows a password's 72nd byte. */
export function fitsBcrypt(password: string): boolean {
  return encodeURIComponent(password).replace(/%../g, '.').length <= maxPasswordBytes;
}

function password(label: string): z.ZodString {
  return exactText(label, 1000).normalize('NFC').min(1, `${label} is required`);
}

const newPassword = password('New password').pipe(
  z
    .string()
    .refine(
      (text) => [...text].length >= minPasswordLength,
      `Use at least ${minPasswordLength} characters`,
    )
    .refine(fitsBcrypt, `Use at most ${maxPasswordBytes} bytes; an accented letter takes two`),
);

export const authContract = {
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in. The fifth failure in a row locks the account',
    access: 'anyone',
    input: z.object({
      username: typedText('Username', maxTitleLength),
      password: password('Password'),
    }),
    output: z.object({ accessToken: z.string(), user: meSchema }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in',
    access: 'signedIn',
    input: nothing,
    output: nothing,
  },
  changePassword: {
    method: 'POST',
    path: '/auth/password',
    summary: 'Change my password and end my other sign-ins',
    access: 'signedIn',
    input: z.object({ current: password('Current password'), next: newPassword }),
    output: nothing,
  },
} as const satisfies AreaContract;
