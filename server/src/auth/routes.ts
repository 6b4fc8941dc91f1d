import { eq } from 'drizzle-orm';
import { prepareProfile } from '../directory/profile.ts';
import type { Routes } from '../http/handler.ts';
import type { Parts } from '../parts.ts';
import { changePassword } from './change-password.ts';
import { limitFailures } from './failure-limit.ts';
import { signIn } from './sign-in.ts';
import { sessions } from './tables.ts';

export function authRoutes(parts: Parts): Routes<'auth'> {
  const limited = limitFailures();
  const profileOf = prepareProfile(parts);
  return {
    signIn: ({ input, req }) => limited(req.ip ?? '', () => signIn(parts, profileOf, input)),
    async signOut({ actor }) {
      await parts.db.delete(sessions).where(eq(sessions.id, actor.sessionId));
      return {};
    },
    async changePassword({ actor, input }) {
      await changePassword(parts, actor, input);
      return {};
    },
  };
}
