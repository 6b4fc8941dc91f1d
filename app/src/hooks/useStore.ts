import type { Me } from '@sitehand/core';
import { createContext, useContext } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { Dispatch, State } from '../redux/store';

export const useStoreDispatch = useDispatch.withTypes<Dispatch>();
export const useStoreValue = useSelector.withTypes<State>();

export const MeContext = createContext<Me | null>(null);

/** The signed-in person. Only for screens behind the sign-in. */
export function useMe(): Me {
  const me = useContext(MeContext);
  if (!me) throw new Error('useMe needs a signed-in person');
  return me;
}

export function useManagesAnyUnit(): boolean {
  return useMe().managedUnits.length > 0;
}

export function useManagesUnit(unitId: string | undefined): boolean {
  return useMe().managedUnits.some(({ id }) => id === unitId);
}

export function useSignedIn(): boolean {
  return useStoreValue((state) => state.session.status === 'active');
}
