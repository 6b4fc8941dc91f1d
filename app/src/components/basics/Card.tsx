import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles } from '../../themes';
import { Tappable } from '../controls/Tappable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** What a screen reader says for a card that can be pressed, where its text is not enough. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, style }: CardProps): ReactElement {
  const styles = useStyles();
  if (!onPress) return <View style={[styles.card, style]}>{children}</View>;
  return (
    <Tappable aria-label={label} onPress={onPress} style={[styles.card, style]}>
      {children}
    </Tappable>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** Its children with a line between each two. */
export function Divided({ children }: { children: ReactNode }): ReactElement {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A card of ListRows or DetailRows. */
export function RowCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={useStyles().rows}>
      <Divided>{children}</Divided>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.lg,
  },
  rows: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.line },
}));
