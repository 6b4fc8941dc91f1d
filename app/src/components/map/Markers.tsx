import Building from 'lucide-react-native/icons/building';
import { useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../themes';
import { positionColors } from '../../themes/map-palette';
import { Icon } from '../basics/Icon';
import { Typography } from '../basics/Typography';
import type { Camera } from './camera';
import type { Marks } from './marks';
import { clamp, type XY } from './projection';

/** A pin centres its child on a point of the view. */
export interface PinProps {
  camera: Camera;
  at: XY;
  children: ReactNode;
}

interface Pinning {
  camera: Camera;
  Pin: ComponentType<PinProps>;
}

const kilometresFromM = 10_000;

/** Large text would bury the map, and the checks below it say the same at any size. */
const pillText = {
  variant: 'caption',
  weight: 'medium',
  numberOfLines: 1,
  maxFontSizeMultiplier: 1.2,
} as const;

function Pill({ Pin, camera, at, children }: Pinning & PinProps): ReactElement {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const inset = space.md + width / 2;

  return (
    <Pin camera={camera} at={{ x: clamp(at.x, inset, camera.width - inset), y: at.y }}>
      <View
        style={[styles.pill, { maxWidth: camera.width - 2 * space.md }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {children}
      </View>
    </Pin>
  );
}

export function Markers({ marks, ...pinning }: Pinning & { marks: Marks }): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { Pin, camera } = pinning;
  const { fence, phone, siteLabel, gap } = marks;

  return (
    <>
      <Pin camera={camera} at={fence}>
        <View style={styles.site}>
          <Icon glyph={Building} size={16} color="onAccent" />
        </View>
      </Pin>
      {siteLabel && (
        <Pill {...pinning} at={siteLabel}>
          <Typography {...pillText} style={styles.name}>
            {siteLabel.name}
          </Typography>
          <Typography {...pillText} style={styles.figure}>
            {t('radius', { metres: siteLabel.radiusM })}
          </Typography>
        </Pill>
      )}
      {gap?.label && (
        <Pill {...pinning} at={gap.label}>
          <Typography {...pillText} color="bad">
            {gap.metres < kilometresFromM
              ? t('metres', { metres: gap.metres })
              : t('kilometres', { kilometres: Math.round(gap.metres / 1000) })}
          </Typography>
        </Pill>
      )}
      {phone && (
        <Pin camera={camera} at={phone}>
          <View
            testID="map-position"
            style={[styles.phone, { backgroundColor: positionColors[phone.side] }]}
          />
        </Pin>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  site: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.canvas,
    backgroundColor: colors.accent,
  },
  phone: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: positionColors.ring,
  },
  pill: {
    flexDirection: 'row',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
  name: { flexShrink: 1 },
  figure: { flexShrink: 0 },
}));
