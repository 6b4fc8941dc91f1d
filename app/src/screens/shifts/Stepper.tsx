import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Column, RoundButton, Row, Typography } from '../../components';
import { useAnnounce } from '../../hooks';

interface Step {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface StepperProps {
  title: string;
  detail: string;
  back: Step;
  forward: Step;
}

/** A week or month, between the buttons that lead to its neighbours. */
export function Stepper({ title, detail, back, forward }: StepperProps): ReactElement {
  useAnnounce(title);
  return (
    <Row>
      <RoundButton glyph={ChevronLeft} {...back} />
      <Column grow>
        <Typography role="heading" weight="bold" align="center">
          {title}
        </Typography>
        <Typography variant="caption" color="soft" align="center">
          {detail}
        </Typography>
      </Column>
      <RoundButton glyph={ChevronRight} {...forward} />
    </Row>
  );
}
