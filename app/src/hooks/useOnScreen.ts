import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useServices } from '../services';
import { useSignedIn } from './useStore';

export function useInForeground(): boolean {
  const { device } = useServices();
  return useSyncExternalStore(device.watchForeground, device.isInForeground);
}

/** Whether the person can see this screen now. Polling and position watching stop when not. */
export function useOnScreen(): boolean {
  const [focused, inForeground, signedIn] = [useIsFocused(), useInForeground(), useSignedIn()];
  return focused && inForeground && signedIn;
}
