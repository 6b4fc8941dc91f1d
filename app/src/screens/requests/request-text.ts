import {
  describeLeave,
  splitDescription,
  type RequestStatus,
  type RequestSummary,
  type RequestType,
} from '@sitehand/core';
import Hammer from 'lucide-react-native/icons/hammer';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { Badge, Look } from '../../components';
import { i18next } from '../../i18n';
import type { Tone } from '../../themes';

export const typeLooks: Record<RequestType, Look> = {
  maintenance: { glyph: Hammer, tone: 'warn' },
  support: { glyph: LifeBuoy, tone: 'info' },
  leave: { glyph: TreePalm, tone: 'away' },
};

const statusTones: Record<RequestStatus | 'draft', Tone> = {
  draft: 'neutral',
  submitted: 'info',
  in_review: 'warn',
  approved: 'good',
  rejected: 'bad',
  converted: 'info',
  done: 'good',
};

export function requestBadge(status: keyof typeof statusTones): Badge {
  return { label: i18next.t(`requests:status.${status}`), tone: statusTones[status] };
}

type Titled = Pick<RequestSummary, 'description' | 'leaveStart' | 'leaveEnd'>;

export function requestTitle({ description, leaveStart, leaveEnd }: Titled, today: string): string {
  return leaveStart && leaveEnd
    ? describeLeave({ leaveStart, leaveEnd }, today)
    : splitDescription(description).title;
}
