import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../themes';

interface PageProps {
  children: ReactNode;
  /** Lets a map run under the status bar. */
  edgeToEdge?: boolean;
}

/** Every screen's root: usually a PageHeader, a PageScroll or PageList, and an ActionBar. */
export function Page({ children, edgeToEdge }: PageProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  // `padding` on Android too: drawn edge to edge, its window no longer shrinks for the keyboard.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, !edgeToEdge && { paddingTop: top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.canvas } }));
