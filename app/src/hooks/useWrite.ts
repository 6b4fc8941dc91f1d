import { areaOf, type Input, type Output, type RouteName } from '@sitehand/core';
import { useRef, useState } from 'react';
import { callApi } from '../redux/call-api';
import { refreshAfterWrite } from '../redux/reads';
import type { Answer, ApiFailure } from '../services/api';
import { failureToShow } from '../utils/failures';
import { useStoreDispatch } from './useStore';

interface Write<Name extends RouteName> {
  /** A second call while one is under way joins it, so a double tap sends once. */
  send: (input: Input<Name>) => Promise<Answer<Output<Name>>>;
  busy: boolean;
  error: ApiFailure | undefined;
  clearError: () => void;
}

/**
 * Sends a change, never queued, and then refreshes what is on screen. After a success it leaves
 * the reads in `except`, for those that are too large to read again unasked.
 */
export function useWrite<Name extends RouteName>(
  name: Name,
  { except }: { except?: RouteName[] } = {},
): Write<Name> {
  const dispatch = useStoreDispatch();
  const underWay = useRef<Promise<Answer<Output<Name>>>>(undefined);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<ApiFailure>();

  async function call(input: Input<Name>): Promise<Answer<Output<Name>>> {
    setBusy(true);
    setError(undefined);
    const answer = await dispatch(callApi(name, input));
    // Also after a refusal, which usually means that the screen was out of date.
    if (answer.error?.code !== 'offline')
      dispatch(refreshAfterWrite(areaOf(name), answer.error ? [] : except));
    underWay.current = undefined;
    setBusy(false);
    setError(failureToShow(answer.error));
    return answer;
  }

  return {
    send: (input) => (underWay.current ??= call(input)),
    busy,
    error,
    clearError: () => setError(undefined),
  };
}
