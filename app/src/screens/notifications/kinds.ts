import type { Notice } from '@sitehand/core';
import Inbox from 'lucide-react-native/icons/inbox';
import Signature from 'lucide-react-native/icons/signature';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Look } from '../../components';

export const kindLooks: Record<Notice['kind'], Look> = {
  task: { glyph: Wrench, tone: 'info' },
  request: { glyph: Inbox, tone: 'warn' },
  stock: { glyph: TriangleAlert, tone: 'bad' },
  approval: { glyph: Signature, tone: 'away' },
};
