import { useNavigation } from '@react-navigation/native';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Signature from 'lucide-react-native/icons/signature';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid, Section, ToolTile } from '../../components';
import { useLargeText, useMe, useRead } from '../../hooks';

/** A tile for each module that the person's roles open. */
export function Tools(): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const me = useMe();
  const { data: home } = useRead('getHome', {});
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
        {(me.roles.includes('approver') || typeof home?.pendingApprovals === 'number') && (
          <ToolTile
            label={t('tools.approvals')}
            glyph={Signature}
            tone="away"
            onPress={() => navigation.navigate('Approvals')}
          />
        )}
        {me.roles.includes('warehouse') && (
          <ToolTile
            label={t('tools.warehouse')}
            glyph={Warehouse}
            tone="warn"
            onPress={() => navigation.navigate('Warehouse')}
          />
        )}
      </Grid>
    </Section>
  );
}
