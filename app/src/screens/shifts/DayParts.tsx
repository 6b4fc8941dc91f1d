import type { ReviewDay } from '@sitehand/core';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { flexible, Remark, Row, StatusBadge, Typography, type Badge } from '../../components';
import { useLargeText } from '../../hooks';
import { space } from '../../themes';
import { badgeLooks, transferText, workedText } from './day-text';

export function Badges({ badges }: { badges: Badge[] }): ReactElement {
  return (
    <Row gap="xs" style={styles.badges}>
      {badges.map((badge) => (
        <StatusBadge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}

/** A title with badges at the far end, or under it where they do not fit. */
export function BadgedTitle({
  badges,
  children,
}: {
  badges: Badge[];
  children: ReactNode;
}): ReactElement {
  return (
    <Row gap="xs" style={styles.title}>
      <View style={flexible.shrink}>{children}</View>
      <Badges badges={badges} />
    </Row>
  );
}

interface FactsProps {
  facts: [label: string, value: ReactNode][];
  variant: 'label' | 'body';
}

/** Labelled values side by side, or one to a line when text is large. */
export function Facts({ facts, variant }: FactsProps): ReactElement {
  const largeText = useLargeText();
  return (
    <View style={!largeText && styles.facts}>
      {facts.map(([label, value]) => (
        <View key={label} style={largeText ? styles.factLine : styles.fact}>
          <Typography variant="caption" color="soft">
            {label}
          </Typography>
          <Typography variant={variant} weight={variant === 'body' ? 'medium' : undefined}>
            {value}
          </Typography>
        </View>
      ))}
    </View>
  );
}

/** What a day's times leave out: its transfer, extra work and note. */
export function DayRemarks({ day }: { day: ReviewDay }): ReactElement {
  const { t } = useTranslation('shifts');
  const times = day.extraWork.map(workedText).join(', ');
  return (
    <>
      {day.source === 'attendance' && (
        <Remark glyph={badgeLooks.transferred.glyph} text={transferText(day)} />
      )}
      {!!times && <Remark glyph={badgeLooks.extra.glyph} text={t('day.extra', { times })} />}
      {!!day.note && <Remark glyph={StickyNote} text={day.note} lines={2} />}
    </>
  );
}

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap', flexShrink: 1 },
  title: { flexWrap: 'wrap', justifyContent: 'space-between' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  fact: { minWidth: '30%' },
  factLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
