import { i18next } from '../i18n';
import type { ApiFailure } from '../services/api';

/** The call was never sent. */
export function notSent(): ApiFailure {
  return { status: 0, code: 'offline', message: i18next.t('failure.offline') };
}

/** The call was sent and nothing came back. */
export function noAnswer(): ApiFailure {
  return { status: 0, code: 'no_answer', message: i18next.t('failure.noAnswer') };
}

/** Whether the server may have carried out a write although the phone heard no success. */
export function mayHaveLanded({ code, status }: ApiFailure): boolean {
  return code === 'no_answer' || status >= 500;
}

/** The record is gone or no longer this person's to see, so no saved copy may show either. */
export function isOutOfReach({ status }: ApiFailure): boolean {
  return status === 403 || status === 404;
}

/** After a 401 the sign-in screen speaks, and the form waits behind it as it was. */
export function failureToShow(failure: ApiFailure | undefined): ApiFailure | undefined {
  return failure?.status === 401 ? undefined : failure;
}
