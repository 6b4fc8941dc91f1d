import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BackButton, MapPage, RoundButton, Row, Typography } from '../../components';
import { useFacilityTime, useMe, useNow } from '../../hooks';
import { radius, size, themedStyles } from '../../themes';
import { Checks } from './Checks';
import { ClockButtons } from './ClockButtons';
import { RecentRecords } from './RecentRecords';
import { useAttendance } from './useAttendance';
import { Verdict } from './Verdict';
import { verdictText } from './verdict-text';

export function AttendanceScreen(): ReactElement {
  const { t } = useTranslation('attendance');
  const styles = useStyles();
  const { facility } = useMe();
  const clock = useFacilityTime();
  const attendance = useAttendance();
  const [centred, setCentred] = useState(false);
  // On a short phone the map gives way, so that the button shows without scrolling.
  const mapHeight = Math.min(260, Math.max(110, useWindowDimensions().height - 610));
  useNow();

  return (
    <MapPage
      read={attendance.records}
      map={{
        position: attendance.fix ?? null,
        focus: centred ? 'position' : 'both',
        labelled: true,
      }}
      mapHeight={mapHeight}
      headerHeight={size.target}
      header={
        <Row style={styles.header}>
          <BackButton floating />
          <View style={styles.title}>
            <Typography role="heading" variant="heading" maxFontSizeMultiplier={1.3}>
              {t('title')}
            </Typography>
          </View>
          <RoundButton
            variant="floating"
            glyph={centred ? Scan : LocateFixed}
            label={t(centred ? 'showFacility' : 'centreOnMe')}
            onPress={() => setCentred(!centred)}
          />
        </Row>
      }
    >
      <Verdict {...verdictText(attendance, facility, clock)} />
      <Checks {...attendance} />
      <ClockButtons {...attendance} />
      <RecentRecords read={attendance.records} />
    </MapPage>
  );
}

const useStyles = themedStyles((colors) => ({
  header: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  title: {
    height: size.target,
    justifyContent: 'center',
    paddingHorizontal: 20,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.canvas,
  },
}));
