import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { LeaveForm } from './LeaveForm';
import { ServiceForm } from './ServiceForm';
import { useDraftForm } from './useDraftForm';

export function NewRequestScreen({ route }: ScreenProps<'NewRequest'>): ReactElement {
  const draft = useDraftForm(route.params);
  return route.params.type === 'leave' ? (
    <LeaveForm draft={draft} />
  ) : (
    <ServiceForm draft={draft} />
  );
}
