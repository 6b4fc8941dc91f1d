import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles } from '../../themes';
import { Column, Row } from '../basics/Layout';
import { Typography } from '../basics/Typography';

/** Buttons pinned under a page's content. They wrap when they do not fit side by side. */
export function ActionBar({
  note,
  children,
}: {
  note?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Column gap="sm" style={[styles.bar, { paddingBottom: Math.max(bottom + space.xs, space.md) }]}>
      {!!note && (
        <Typography variant="caption" color="soft" align="center">
          {note}
        </Typography>
      )}
      <Row style={styles.buttons}>{children}</Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.canvas,
  },
  buttons: { flexWrap: 'wrap' },
}));
