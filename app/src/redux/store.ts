import {
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type StateFromReducersMapObject,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import type { Services } from '../services';
import { alerts } from './alerts';
import { attendance } from './attendance';
import { connection } from './connection';
import { preferences } from './preferences';
import { reads } from './reads';
import { requestDrafts } from './request-drafts';
import { saved } from './saved';
import { savedStorage } from './saved-storage';
import { personLeft, session } from './session';

/** Raise it, and give `persistReducer` a migration, whenever a stored slice changes shape. */
const storeVersion = 1;

const slices = {
  alerts: alerts.reducer,
  attendance: attendance.reducer,
  connection: connection.reducer,
  preferences: preferences.reducer,
  requestDrafts: requestDrafts.reducer,
  saved: saved.reducer,
  session: session.reducer,
};

/** The slices that outlive the process, each with its own settings for redux-persist. */
function storedSlices({ storage }: Services): Partial<Record<keyof State, object>> {
  return {
    attendance: {},
    preferences: {},
    requestDrafts: {},
    saved: { storage: savedStorage(storage), serialize: false, deserialize: false },
    session: { whitelist: ['user'] },
  };
}

export type State = StateFromReducersMapObject<typeof slices>;
export type Dispatch = ThunkDispatch<State, Services, UnknownAction>;
export type Thunk<Result> = ThunkAction<Result, State, Services, UnknownAction>;

export function createStore(services: Services): { store: Store<State>; persistor: Persistor } {
  const stored = storedSlices(services);
  const reducers = Object.entries(slices).map(([key, reducer]): [string, Reducer] => {
    const own = stored[key as keyof State];
    // No timeout: after one, redux-persist would write empty slices over what is stored.
    const config = { key, storage: services.storage, version: storeVersion, timeout: 0, ...own };
    return [key, own ? persistReducer(config, reducer as Reducer) : reducer];
  });

  const listener = createListenerMiddleware();
  listener.startListening({
    actionCreator: personLeft,
    effect(_action, { dispatch }) {
      dispatch(reads.util.resetApiState());
      void services.media.files.clearCache();
    },
  });

  const store = configureStore({
    reducer: { ...Object.fromEntries(reducers), [reads.reducerPath]: reads.reducer },
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // Both walk the whole state on every action, and it can hold ten thousand products.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listener.middleware, reads.middleware),
  });
  return { store: store as Store as Store<State>, persistor: persistStore(store) };
}
