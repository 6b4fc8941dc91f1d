import type { MediaKind } from '@sitehand/core';
import { HttpError } from '../http/errors.ts';

/** Turns a decoder's complaint into a refusal. A fault of the machine stays what it is. */
export function refuseAsDamaged(kind: MediaKind): (error: NodeJS.ErrnoException) => never {
  return (error) => {
    if (error.syscall || error instanceof HttpError) throw error;
    throw new HttpError(422, 'damaged_file', `The ${kind} is damaged or cut off`);
  };
}
