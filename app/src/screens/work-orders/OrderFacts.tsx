import type { WorkOrder } from '@sitehand/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  flexible,
  Grid,
  Icon,
  MediaGallery,
  Row,
  Typography,
} from '../../components';
import { useLargeText, useMe } from '../../hooks';

export function OrderFacts({ order }: { order: WorkOrder }): ReactElement {
  const { t } = useTranslation('workOrders');
  const { facility, requester } = order;
  const elsewhere = facility.id !== useMe().facility.id;
  const place = [elsewhere && facility.name, order.locationText].filter(Boolean).join(', ');
  const facts = [
    [t('fields.category'), order.category.name],
    [t('fields.unit'), order.unit.name],
    [t('fields.assignee'), order.assignee?.fullName ?? t('unassigned')],
    requester ? [t('fields.requester'), requester.fullName] : [t('fields.facility'), facility.name],
  ];

  return (
    <>
      <Column gap="xs">
        <Typography role="heading" variant="title">
          {order.title}
        </Typography>
        {!!place && (
          <Row gap="xs">
            <Icon glyph={MapPin} size={16} color="good" />
            <Typography weight="medium" style={flexible.shrink}>
              {place}
            </Typography>
          </Row>
        )}
        <Typography selectable color="soft">
          {order.description}
        </Typography>
      </Column>
      <MediaGallery media={order.media} />
      <Card>
        <Grid columns={useLargeText() ? 1 : 2}>
          {facts.map(([label, value]) => (
            <Column key={label} accessible>
              <Typography variant="caption" color="soft">
                {label}
              </Typography>
              <Typography weight="medium">{value}</Typography>
            </Column>
          ))}
        </Grid>
      </Card>
    </>
  );
}
