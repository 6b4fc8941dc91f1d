import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Inbox from 'lucide-react-native/icons/inbox';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Signature from 'lucide-react-native/icons/signature';
import Warehouse from 'lucide-react-native/icons/warehouse';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid, Section, ToolTile } from '../../components';
import { useCramped, useLargeText, useManagesAnyUnit, useMe, useRead } from '../../hooks';

/** A tile for each module that the person's roles open. */
export function Tools(): ReactElement {
  const { t } = useTranslation('home');
  const largeText = useLargeText();
  const wide = useCramped() && !largeText;
  const navigation = useNavigation();
  const me = useMe();
  const { data: home } = useRead('getHome', {});
  const isManager = useManagesAnyUnit();
  return (
    <Section title={t('tools.title')} aside={me.unit.name}>
      <Grid columns={largeText || wide ? 2 : 4}>
        <ToolTile
          label={t('tools.attendance')}
          glyph={MapPinCheck}
          tone="good"
          wide={wide}
          onPress={() => navigation.navigate('Attendance')}
        />
        <ToolTile
          label={t('tools.workOrders')}
          glyph={Wrench}
          tone="info"
          wide={wide}
          onPress={() => navigation.navigate('Tabs', { screen: 'Work' })}
        />
        <ToolTile
          label={t('tools.requests')}
          glyph={Inbox}
          tone="warn"
          wide={wide}
          onPress={() => navigation.navigate('Tabs', { screen: 'Requests' })}
        />
        <ToolTile
          label={t('tools.myShifts')}
          glyph={CalendarDays}
          tone="away"
          wide={wide}
          onPress={() => navigation.navigate('Tabs', { screen: 'Shifts' })}
        />
        {(me.roles.includes('approver') || typeof home?.pendingApprovals === 'number') && (
          <ToolTile
            label={t('tools.approvals')}
            glyph={Signature}
            tone="away"
            wide={wide}
            onPress={() => navigation.navigate('Approvals')}
          />
        )}
        {me.roles.includes('warehouse') && (
          <ToolTile
            label={t('tools.warehouse')}
            glyph={Warehouse}
            tone="warn"
            wide={wide}
            onPress={() => navigation.navigate('Warehouse')}
          />
        )}
        {isManager && (
          <ToolTile
            label={t('tools.planShifts')}
            glyph={CalendarPlus}
            tone="info"
            wide={wide}
            onPress={() => navigation.navigate('PlanShifts')}
          />
        )}
        {isManager && (
          <ToolTile
            label={t('tools.reviewPlan')}
            glyph={CalendarCheck}
            tone="good"
            wide={wide}
            onPress={() => navigation.navigate('ReviewPlan')}
          />
        )}
      </Grid>
    </Section>
  );
}
