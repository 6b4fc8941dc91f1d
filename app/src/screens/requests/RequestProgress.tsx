import type { RequestDetail, RequestEvent, RequestStatus } from '@sitehand/core';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import Radio from 'lucide-react-native/icons/radio';
import Send from 'lucide-react-native/icons/send';
import Signature from 'lucide-react-native/icons/signature';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section, StatusBadge, Timeline, type Glyph, type TimelineStep } from '../../components';
import { useFacilityTime } from '../../hooks';

const glyphs: Record<RequestStatus, Glyph> = {
  submitted: Send,
  in_review: Eye,
  converted: Wrench,
  done: Flag,
  approved: Signature,
  rejected: X,
};

const serviceCourse = ['in_review', 'converted', 'done'] as const;
type Awaited = (typeof serviceCourse)[number] | 'approved';

function statusesToCome({ type, status, events }: RequestDetail): Awaited[] {
  if (type === 'leave') return status === 'submitted' ? ['approved'] : [];
  if (status === 'rejected') return [];
  return serviceCourse.filter((ahead) => !events.some((event) => event.status === ahead));
}

interface RequestProgressProps {
  request: RequestDetail;
  live: boolean;
}

export function RequestProgress({ request, live }: RequestProgressProps): ReactElement {
  const { t } = useTranslation('requests');
  const clock = useFacilityTime();
  const { events } = request;

  function taken({ id, status, actor, note, at }: RequestEvent, index: number): TimelineStep {
    // The status stays while the order moves, or the leave passes on: the note is then the news.
    const isNews = events[index - 1]?.status === status;
    const isLatest = index === events.length - 1;
    const name = actor?.fullName ?? t('progress.automatic');
    const quoted = !!note && !isNews && status !== 'rejected';
    const glyph = isNews ? ArrowRight : glyphs[status];
    return {
      key: id,
      title: isNews && note ? note : t(`progress.taken.${status}`),
      detail: quoted ? t('progress.quote', { name, note }) : name,
      when: clock.stamp(at),
      ...(isLatest
        ? { glyph, tone: status === 'rejected' ? 'bad' : 'accent' }
        : { glyph: Check, tone: 'good' }),
    };
  }

  function awaited(status: Awaited): TimelineStep {
    return {
      key: status,
      glyph: glyphs[status],
      tone: 'neutral',
      title: t(`progress.awaited.${status}.title`),
      detail: t(`progress.awaited.${status}.when`, { name: request.approver?.fullName }),
    };
  }

  return (
    <Section
      title={t('progress.title')}
      aside={live && <StatusBadge label={t('progress.live')} tone="good" glyph={Radio} />}
    >
      <Timeline steps={[...events.map(taken), ...statusesToCome(request).map(awaited)]} />
    </Section>
  );
}
