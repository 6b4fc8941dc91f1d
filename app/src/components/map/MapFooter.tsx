import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { fonts, space, themedStyles } from '../../themes';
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

export function MapFooter({ camera, bottom, scaled, credit }: Props): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const { metres, width } = fitScale(pointsPerMetre(camera, fromWorld(camera.centre)), scaleRoom);

  return (
    <View style={[styles.footer, { bottom }]}>
      {scaled && (
        <>
          <View style={[styles.bar, { width }]} />
          <Text allowFontScaling={false} style={styles.text}>
            {metres < 1000
              ? t('metres', { metres })
              : t('kilometres', { kilometres: metres / 1000 })}
          </Text>
        </>
      )}
      <Text allowFontScaling={false} style={[styles.text, styles.credit]}>
        {credit}
      </Text>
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
  text: { fontFamily: fonts.medium, fontSize: 10, lineHeight: 14, color: colors.soft },
  credit: { flex: 1, textAlign: 'right' },
  bar: {
    height: 6,
    marginBottom: 3,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.soft,
  },
}));
