import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space, themedStyles } from '../../themes';
import { Icon, type Glyph } from '../basics/Icon';
import { Typography } from '../basics/Typography';
import { Tappable } from './Tappable';

interface RoundButtonProps {
  glyph: Glyph;
  label: string;
  onPress: () => void;
  /** `floating` lies over a map or picture; `bare` sits inside a field or row. */
  variant?: 'filled' | 'floating' | 'bare';
  count?: number;
  disabled?: boolean;
}

export function RoundButton({
  glyph,
  label,
  onPress,
  variant = 'filled',
  count,
  disabled,
}: RoundButtonProps): ReactElement {
  const styles = useStyles();
  const bare = variant === 'bare';
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, !bare && styles[variant]]}
    >
      <Icon
        glyph={glyph}
        size={bare ? size.icon : size.barIcon}
        color={disabled ? 'edge' : bare ? 'soft' : 'ink'}
      />
      {!!count && (
        <View style={styles.count}>
          <Typography variant="caption" weight="bold" color="onAccent" allowFontScaling={false}>
            {count > 99 ? '99+' : count}
          </Typography>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  filled: { backgroundColor: colors.card },
  floating: { backgroundColor: colors.canvas, borderWidth: 1, borderColor: colors.line },
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 20,
    height: 20,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
