import { useNavigation } from '@react-navigation/native';
import type { HomeSummary } from '@sitehand/core';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Row, StatusBadge, Typography, type Badge } from '../../components';
import { useFacilityTime, useNow } from '../../hooks';
import { formatDuration } from '../../utils/facility-time';
import { inSince } from '../attendance/verdict-text';

export function TodayCard({ lastRecord }: HomeSummary): ReactElement {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const clock = useFacilityTime();
  const now = useNow();

  function describe(): { title: string; hint: string; badge?: Badge } {
    if (!lastRecord || (lastRecord.type === 'out' && clock.daysAgo(lastRecord.at) > 0)) {
      return { title: t('today.notYet'), hint: t('today.notYetHint') };
    }
    const time = clock.time(lastRecord.at);
    if (lastRecord.type === 'out') {
      return {
        title: t('today.out'),
        hint: t('today.outHint'),
        badge: { tone: 'neutral', label: t('today.outAt', { time }) },
      };
    }
    return {
      title: t('today.onSiteFor', { stay: formatDuration(now - Date.parse(lastRecord.at)) }),
      hint: inSince(lastRecord, clock),
      badge: { tone: 'good', glyph: Check, label: t('today.in', { time }) },
    };
  }
  const { title, hint, badge } = describe();

  return (
    <Card onPress={() => navigation.navigate('Attendance')}>
      <Row>
        <Column grow>
          <Typography variant="heading">{title}</Typography>
          <Typography variant="label" color="soft">
            {hint}
          </Typography>
        </Column>
        {badge && <StatusBadge {...badge} />}
      </Row>
    </Card>
  );
}
