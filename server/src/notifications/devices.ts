import type { Checked, Output } from '@sitehand/core';
import { sql } from 'drizzle-orm';
import { notSignedIn, type Actor } from '../auth/actor.ts';
import { sessionLifetimeMs } from '../auth/sessions.ts';
import type { Database } from '../db/database.ts';

export async function registerDevice(
  db: Database,
  { id: userId, sessionId }: Actor,
  { token, platform }: Checked<'registerDeviceToken'>,
): Promise<Output<'registerDeviceToken'>> {
  // The lock makes a sign-out at this very moment a 401, not a broken foreign key.
  const { rows } = await db.execute<{ newest: number; atSignIn: number }>(sql`
    with sign_in as (
      select id, user_id, expires_at - ${sessionLifetimeMs} * interval '1 millisecond' as began_at
      from sessions where id = ${sessionId} for key share
    ), registered as (
      insert into device_tokens (token, user_id, session_id, platform)
      select ${token}, user_id, id, ${platform} from sign_in
      on conflict (token) do update
      set user_id = excluded.user_id, session_id = excluded.session_id, platform = excluded.platform
    )
    select coalesce((select seq from notification_counters where user_id = ${userId}), 0) as newest,
           coalesce((select max(seq) from notifications where user_id = ${userId} and at < began_at), 0)
             as "atSignIn"
    from sign_in`);
  const [seqs] = rows;
  if (!seqs) throw notSignedIn();
  return { cursor: seqs.newest, signIn: { id: sessionId, cursor: seqs.atSignIn } };
}
