import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space, type ColorName } from '../../themes';
import { Tappable } from '../controls/Tappable';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shows that the row leads to another screen. */
  chevron?: boolean;
  /** Set, to true or false, where the row is one of several to choose from. */
  chosen?: boolean;
  dense?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  chevron,
  chosen,
  dense,
}: ListRowProps): ReactElement {
  const style = [styles.row, dense && styles.dense];
  const content = (
    <>
      {leading}
      <Column grow>
        <Typography weight="medium" color={titleColor}>
          {title}
        </Typography>
        {!!subtitle && (
          <Typography variant="label" color="soft">
            {subtitle}
          </Typography>
        )}
      </Column>
      {trailing}
      {chevron && <Icon glyph={ChevronRight} color="soft" />}
    </>
  );
  return onPress ? (
    <Tappable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onPress={onPress}
      style={style}
    >
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.control,
    paddingVertical: 10,
  },
  dense: { paddingVertical: 6 },
});
