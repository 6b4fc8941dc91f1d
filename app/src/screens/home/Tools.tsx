import { useNavigation } from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid, Section, ToolTile } from '../../components';
import { useLargeText, useMe } from '../../hooks';

/** A tile for each module that the person's roles open. */
export function Tools(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const me = useMe();
  return (
    <Section title={t('tools.title')} aside={me.unit.name}>
      <Grid columns={useLargeText() ? 2 : 4}>
        <ToolTile
          label={t('tools.attendance')}
          glyph={MapPinCheck}
          tone="good"
          onPress={() => navigation.navigate('Attendance')}
        />
        <ToolTile
          label={t('tools.workOrders')}
          glyph={Wrench}
          tone="info"
          onPress={() => navigation.navigate('Tabs', { screen: 'Work' })}
        />
      </Grid>
    </Section>
  );
}
