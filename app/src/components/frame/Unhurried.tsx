import { useDeferredValue, type ReactNode } from 'react';

/**
 * Redraws its children in the background, in slices that give way to taps. Not for a text field
 * whose value is kept outside it, which would lag behind the keys.
 */
export function Unhurried({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children);
}
