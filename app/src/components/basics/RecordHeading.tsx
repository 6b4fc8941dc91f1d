import type { Named } from '@sitehand/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useMe } from '../../hooks';
import { Icon } from './Icon';
import { Column, flexible, Row } from './Layout';
import { Typography } from './Typography';

interface RecordHeadingProps {
  title: string;
  /** Named only where it is not the reader's own. */
  facility: Named | null;
  locationText: string | null;
  description: string;
}

/** The top of a work order or a request: what, where and why. */
export function RecordHeading({
  title,
  facility,
  locationText,
  description,
}: RecordHeadingProps): ReactElement {
  const elsewhere = facility?.id !== useMe().facility.id;
  const place = [elsewhere && facility?.name, locationText].filter(Boolean).join(', ');
  return (
    <Column gap="xs">
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      {!!place && (
        <Row gap="xs">
          <Icon glyph={MapPin} size={16} color="good" />
          <Typography weight="medium" style={flexible.shrink}>
            {place}
          </Typography>
        </Row>
      )}
      {!!description && (
        <Typography selectable color="soft">
          {description}
        </Typography>
      )}
    </Column>
  );
}
