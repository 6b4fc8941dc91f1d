import type { SlipStatus, SlipType } from '@sitehand/core';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Badge, Look } from '../../components';
import { i18next } from '../../i18n';

export const slipLooks: Record<SlipType, Look> = {
  receipt: { glyph: ArrowDownToLine, tone: 'good' },
  delivery: { glyph: ArrowUpFromLine, tone: 'info' },
  return: { glyph: Undo2, tone: 'away' },
};

/** "Delivery DL-0318", or "Delivery" while it is a draft. */
export function slipTitle(type: SlipType, number: string | null): string {
  return `${i18next.t(`stock:types.${type}`)} ${number ?? ''}`.trim();
}

export function slipBadge(status: SlipStatus): Badge {
  return {
    label: i18next.t(`stock:status.${status}`),
    tone: status === 'posted' ? 'good' : 'neutral',
  };
}
