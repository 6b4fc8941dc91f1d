import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { space, themedStyles } from '../../themes';
import { Typography } from '../basics/Typography';
import { pointsPerMetre, type Camera } from './camera';
import { fitScale } from './marks';
import { fromWorld } from './projection';

interface Props {
  camera: Camera;
  bottom: number;
  /** Without streets, only a scale tells how far things are. */
  scaled: boolean;
  credit: string;
}

const scaleRoom = 64;
const smallPrint = { weight: 'medium', color: 'soft', allowFontScaling: false } as const;

export function MapFooter({ camera, bottom, scaled, credit }: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { metres, width } = fitScale(pointsPerMetre(camera, fromWorld(camera.centre)), scaleRoom);

  return (
    <View style={[styles.footer, { bottom }]}>
      {scaled && (
        <>
          <View style={[styles.bar, { width }]} />
          <Typography {...smallPrint} style={styles.text}>
            {metres < 1000
              ? t('metres', { metres })
              : t('kilometres', { kilometres: metres / 1000 })}
          </Typography>
        </>
      )}
      <Typography {...smallPrint} style={[styles.text, styles.credit]}>
        {credit}
      </Typography>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    paddingBottom: 2,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
  },
  text: { fontSize: 10, lineHeight: 14 },
  credit: { flex: 1, textAlign: 'right' },
  bar: {
    height: 6,
    marginBottom: 3,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.soft,
  },
}));
