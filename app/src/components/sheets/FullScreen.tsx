import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes, SchemeContext, space } from '../../themes';
import { Row } from '../basics/Layout';
import { RoundButton } from '../controls/RoundButton';
import { Overlay } from './Sheet';

interface FullScreenProps {
  label: string;
  closeLabel: string;
  onClose: () => void;
  /** Stands beside the button that closes it. */
  header: ReactNode;
  children: ReactNode;
}

/** A window for a photo, a video or a PDF. It is dark in both themes. */
export function FullScreen({
  label,
  closeLabel,
  onClose,
  header,
  children,
}: FullScreenProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <SchemeContext value="dark">
      <Overlay visible label={label} onClose={onClose}>
        <StatusBar barStyle="light-content" />
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.window, { paddingTop: top, paddingBottom: Math.max(bottom, space.sm) }]}
        >
          <Row gap="md" style={styles.bar}>
            <RoundButton glyph={X} label={closeLabel} onPress={onClose} />
            {header}
          </Row>
          {children}
        </View>
      </Overlay>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: palettes.dark.canvas },
  bar: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
