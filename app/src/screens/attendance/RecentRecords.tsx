import { recentRecordCount, type AttendanceRecord, type Paged } from '@sitehand/core';
import Clock from 'lucide-react-native/icons/clock';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Divided,
  EmptyState,
  IconDisc,
  ListRow,
  Loaded,
  OfflineBanner,
  Section,
  Typography,
} from '../../components';
import { useFacilityTime, type Read } from '../../hooks';

// The screen is drawn again at every fix; a row changes only when its day gets another name.
const RecordRow = memo(function RecordRow({
  record,
  day,
}: {
  record: AttendanceRecord;
  day: string;
}) {
  const { t } = useTranslation('attendance');
  const { type, at, distanceM, verified } = record;
  return (
    <ListRow
      dense
      leading={
        type === 'in' ? (
          <IconDisc glyph={LogIn} tone="good" />
        ) : (
          <IconDisc glyph={LogOut} tone="plain" />
        )
      }
      title={t(`records.${type}`)}
      subtitle={t(verified ? 'records.verified' : 'records.unverified', {
        day,
        metres: Math.round(distanceM),
      })}
      trailing={<Typography weight="bold">{useFacilityTime().time(at)}</Typography>}
    />
  );
});

export function RecentRecords({ read }: { read: Read<Paged<AttendanceRecord>> }): ReactElement {
  const { t } = useTranslation('attendance');
  const clock = useFacilityTime();
  return (
    <Section title={t('records.title', { most: recentRecordCount })}>
      <OfflineBanner read={read} />
      <Loaded read={read} skeleton={[48, 48, 48]}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState glyph={Clock} title={t('records.empty')} message={t('records.emptyHint')} />
          ) : (
            <Divided>
              {items.map((record) => (
                <RecordRow key={record.id} record={record} day={clock.day(record.at)} />
              ))}
            </Divided>
          )
        }
      </Loaded>
    </Section>
  );
}
