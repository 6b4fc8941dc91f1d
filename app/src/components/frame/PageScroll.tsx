import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import type { Read } from '../../hooks';
import { space } from '../../themes';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { useScrolling } from './useScrolling';

interface PageScrollProps {
  children: ReactNode;
  /** What the page shows: it gets pull to refresh and the Offline banner. */
  read?: Read<unknown>;
  /** Forms take `lg`. */
  gap?: keyof typeof space;
  ref?: Ref<ScrollView>;
}

export function PageScroll({ children, read, gap = 'md', ref }: PageScrollProps): ReactElement {
  return (
    <ScrollView ref={ref} {...useScrolling(read, space[gap])}>
      {read && <OfflineBanner read={read} />}
      {children}
    </ScrollView>
  );
}
