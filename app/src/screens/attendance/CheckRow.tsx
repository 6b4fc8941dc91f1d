import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { flexible, Icon, IconDisc, ListRow, Typography, type Glyph } from '../../components';
import { useLargeText } from '../../hooks';
import { space } from '../../themes';

const looks = {
  checking: { glyph: Ellipsis, tone: 'neutral', color: 'soft' },
  passed: { glyph: Check, tone: 'accent', color: 'ink' },
  failed: { glyph: X, tone: 'bad', color: 'bad' },
  unknown: { glyph: Minus, tone: 'neutral', color: 'soft' },
} as const;

export interface Finding {
  state: keyof typeof looks;
  value: string;
}

interface CheckRowProps extends Finding {
  glyph: Glyph;
  name: string;
  rule: string;
}

export function CheckRow({ glyph, name, rule, state, value }: CheckRowProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { color, ...disc } = looks[state];
  const stacked = useLargeText();
  return (
    <View
      accessible
      role="group"
      aria-label={`${name}, ${value}, ${t(`checks.states.${state}`)}. ${rule}`}
    >
      <ListRow
        leading={<Icon glyph={glyph} color="soft" />}
        title={stacked ? `${name}\n${value}` : name}
        subtitle={rule}
        dense
        trailing={
          <Animated.View key={state} style={styles.finding}>
            {!stacked && (
              <Typography
                variant="label"
                weight="medium"
                color={color}
                numberOfLines={2}
                align="right"
                style={flexible.shrink}
              >
                {value}
              </Typography>
            )}
            <IconDisc {...disc} size={24} />
          </Animated.View>
        }
      />
    </View>
  );
}

const styles = css.create({
  finding: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '45%',
    animationName: css.keyframes({ from: { opacity: 0 } }),
    animationDuration: 150,
  },
});
