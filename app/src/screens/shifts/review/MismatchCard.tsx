import type { ReviewDay } from '@sitehand/core';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tappable, Typography } from '../../../components';
import { radius, size, space, themedStyles, type ColorName } from '../../../themes';
import { badgesOf, longDate, plannedText, shortDate, workedText } from '../day-text';
import { BadgedTitle, DayRemarks, Facts } from '../DayParts';

interface MismatchCardProps {
  day: ReviewDay;
  name: string;
  /** Undefined in a finalized month, where nothing can be selected. */
  selected: boolean | undefined;
  onToggle: (day: ReviewDay) => void;
  onOpen: (day: ReviewDay) => void;
}

function marked(text: string, color: ColorName | false): ReactNode {
  if (!color) return text;
  return (
    <Typography variant="label" weight="bold" color={color}>
      {text}
    </Typography>
  );
}

function actualTimes(day: ReviewDay): ReactNode {
  if (!day.inTime) return day.absent ? marked(workedText(day), 'bad') : '–';
  if (!day.outTime) return marked(workedText(day), day.late && 'warn');
  return (
    <>
      {marked(day.inTime, day.late && 'warn')}–{marked(day.outTime, day.earlyLeave && 'info')}
    </>
  );
}

export const MismatchCard = memo(function MismatchCard({
  day,
  name,
  selected,
  onToggle,
  onOpen,
}: MismatchCardProps): ReactElement {
  const { t } = useTranslation('shifts');
  const styles = useStyles();
  const locked = selected === undefined;
  return (
    <View style={[styles.card, selected && styles.selected, locked && styles.locked]}>
      {day.transferable && (
        <Tappable
          role="checkbox"
          aria-checked={selected}
          aria-label={t('review.select', { name, date: longDate(day.date) })}
          onPress={() => onToggle(day)}
          style={styles.side}
        >
          <View style={[styles.box, selected ? styles.ticked : styles.unticked]}>
            {selected && <Icon glyph={Check} size={16} color="onAccent" bold />}
          </View>
        </Tappable>
      )}
      {!day.transferable && !locked && (
        <View style={styles.side}>
          <View style={[styles.box, styles.unavailable]}>
            <Icon glyph={Minus} size={16} color="soft" />
          </View>
        </View>
      )}
      <Tappable onPress={() => onOpen(day)} style={styles.body}>
        <BadgedTitle badges={badgesOf(day)}>
          <Typography weight="medium">{name}</Typography>
        </BadgedTitle>
        <Facts
          variant="label"
          facts={[
            [t('day.day'), shortDate(day.date)],
            [t('day.planned'), plannedText(day)],
            [t('day.actual'), actualTimes(day)],
          ]}
        />
        <DayRemarks day={day} />
      </Tappable>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.good },
  locked: { paddingLeft: 14 },
  side: { width: size.target, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.cell,
  },
  ticked: { backgroundColor: colors.accent },
  unticked: { borderWidth: 1.5, borderColor: colors.edge },
  unavailable: { backgroundColor: colors.raised },
  body: { flex: 1, gap: space.xs, paddingVertical: 10, paddingRight: 10 },
}));
