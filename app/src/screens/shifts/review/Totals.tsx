import type { ReviewDay } from '@sitehand/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Grid, Tappable, Typography } from '../../../components';
import { useLargeText } from '../../../hooks';
import { radius, space, tones, usePalette } from '../../../themes';
import { badgeLooks } from '../day-text';
import { lapses, type DayFilter } from './useReview';

interface TotalsProps {
  days: ReviewDay[];
  filter: DayFilter;
  onFilter: (filter: DayFilter) => void;
}

/** The month's three counts. Pressing one narrows the list to its days. */
export const Totals = memo(function Totals({ days, filter, onFilter }: TotalsProps): ReactElement {
  const { t } = useTranslation('shifts');
  const colors = usePalette();
  return (
    <Grid columns={useLargeText() ? 1 : 3}>
      {lapses.map((lapse) => {
        const { text, fill } = tones[badgeLooks[lapse].tone];
        const count = days.filter((day) => day[lapse]).length;
        const chosen = filter === lapse;
        return (
          <Tappable
            key={lapse}
            role="switch"
            aria-checked={chosen}
            aria-label={t('badge.counted', { count, badge: t(`badge.${lapse}`) })}
            onPress={() => onFilter(chosen ? 'mismatched' : lapse)}
            style={[
              styles.tile,
              { backgroundColor: colors[fill], borderColor: colors[chosen ? text : fill] },
            ]}
          >
            <Typography variant="title" color={text}>
              {count}
            </Typography>
            <Typography variant="label" weight="medium" color={text}>
              {t(`badge.${lapse}`)}
            </Typography>
          </Tappable>
        );
      })}
    </Grid>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingLeft: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 2,
  },
});
