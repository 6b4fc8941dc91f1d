import type { DocumentKind, DocumentStatus, SignatureResult } from '@sitehand/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { Badge, Look } from '../../components';
import { i18next } from '../../i18n';

export const kindLooks: Record<DocumentKind, Look> = {
  document: { glyph: FileText, tone: 'info' },
  leave: { glyph: TreePalm, tone: 'away' },
};

export const statusLooks: Record<DocumentStatus, Look> = {
  pending: { glyph: Clock, tone: 'warn' },
  signed: { glyph: Check, tone: 'good' },
  rejected: { glyph: X, tone: 'bad' },
  expired: { glyph: CalendarX, tone: 'neutral' },
};

/** An attempt's `rejected` is a cancel on the handset, which rejects nothing. */
export const attemptLooks: Record<SignatureResult, Look> = {
  signed: statusLooks.signed,
  rejected: { glyph: Undo2, tone: 'neutral' },
  failed: { glyph: TriangleAlert, tone: 'bad' },
  timeout: { glyph: TimerOff, tone: 'warn' },
};

export function statusBadge(status: DocumentStatus): Badge {
  return { ...statusLooks[status], label: i18next.t(`approvals:status.${status}`) };
}

/** Both ends, which is enough to compare with the prompt on the handset. */
export function shortHash(sha256: string): string {
  return `${sha256.slice(0, 4)} ${sha256.slice(4, 8)} … ${sha256.slice(-4)}`;
}
