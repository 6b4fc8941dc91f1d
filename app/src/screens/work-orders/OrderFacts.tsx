import { splitDescription, type WorkOrder } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Grid, MediaGallery, RecordHeading, Typography } from '../../components';
import { useLargeText } from '../../hooks';

export function OrderFacts({ order }: { order: WorkOrder }): ReactElement {
  const { t } = useTranslation('workOrders');
  const { facility, requester } = order;
  // A converted request's first sentence is usually the title too.
  const { title, rest } = splitDescription(order.description);
  const facts = [
    [t('fields.category'), order.category.name],
    [t('fields.unit'), order.unit.name],
    [t('fields.assignee'), order.assignee?.fullName ?? t('unassigned')],
    requester ? [t('fields.requester'), requester.fullName] : [t('fields.facility'), facility.name],
  ];

  return (
    <>
      <RecordHeading {...order} description={title === order.title ? rest : order.description} />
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
