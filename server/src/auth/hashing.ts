import { fitsBcrypt } from '@sitehand/core';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

const cost = 10;
// More at once would fill Node's thread pool, and file reads would wait behind sign-ins.
const inTurn = pLimit(2);
// Costs as much to check as a real hash, and no password gives it.
const hashOfNothing = bcrypt.genSaltSync(cost).padEnd(60, '.');

export function hashPassword(password: string): Promise<string> {
  return inTurn(() => bcrypt.hash(password, cost));
}

/** Takes as long without a hash as with one, so that timing reveals no account. */
export async function matchesHash(password: string, hash = hashOfNothing): Promise<boolean> {
  return (await inTurn(() => bcrypt.compare(password, hash))) && fitsBcrypt(password);
}
