import type { Input } from '@sitehand/core';
import type { ApiFailure } from '../services/api';
import { callApi } from './call-api';
import { refreshEverything } from './reads';
import { personLeft, sessionBegan, sessionEnded } from './session';
import type { Thunk } from './store';

// A keychain that fails costs one more sign-in at the next launch, and must block nothing now.
const carryOn = (): null => null;

export const restoreSession =
  (): Thunk<Promise<void>> =>
  async (dispatch, getState, { api, vault }) => {
    const { user } = getState().session;
    // The token is stored with its owner, so that one left behind never serves the next person.
    const [ownerId, token] = (await vault.read().catch(carryOn))?.split(' ') ?? [];
    if (!user || !token || ownerId !== user.id) return void dispatch(sessionEnded());
    api.setToken(token);
    dispatch(sessionBegan(user));
  };

export const signIn =
  (credentials: Input<'signIn'>): Thunk<Promise<ApiFailure | undefined>> =>
  async (dispatch, getState, { api, vault }) => {
    const { data, error } = await dispatch(callApi('signIn', credentials));
    if (error) return error;
    await vault.write(`${data.user.id} ${data.accessToken}`).catch(carryOn);
    if (getState().session.user?.id !== data.user.id) dispatch(personLeft());
    api.setToken(data.accessToken);
    dispatch(sessionBegan(data.user));
    dispatch(refreshEverything());
    return undefined;
  };

/** Works offline too: the phone forgets the person whether or not the server hears of it. */
export const signOut =
  (): Thunk<Promise<void>> =>
  async (dispatch, _getState, { api, vault }) => {
    void api.call('signOut', {});
    api.setToken(null);
    dispatch(personLeft());
    await vault.clear().catch(carryOn);
  };
