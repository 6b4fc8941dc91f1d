import type { NotificationRecord } from '@sitehand/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Divider, flexible, IconDisc, Row, Tappable, Typography } from '../../components';
import { radius, space, themedStyles, typeScale } from '../../themes';
import { kindLooks } from './kinds';

interface NotificationRowProps {
  item: NotificationRecord;
  when: string;
  /** A day's rows are separate list items that together look like one card. */
  first: boolean;
  last: boolean;
  onPress: () => void;
}

export function NotificationRow({
  item: { kind, title, body, read },
  when,
  first,
  last,
  onPress,
}: NotificationRowProps): ReactElement {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      {!first && <Divider />}
      <Tappable
        aria-label={t(read ? 'row' : 'unreadRow', { title, body, when })}
        onPress={onPress}
        style={styles.row}
      >
        <IconDisc {...kindLooks[kind]} size={40} />
        <Column grow>
          <Row style={styles.heading}>
            <Typography weight={read ? 'medium' : 'bold'} style={flexible.grow}>
              {title}
            </Typography>
            <Row style={styles.when}>
              <Typography variant="caption" color="soft">
                {when}
              </Typography>
              {!read && <View style={styles.dot} />}
            </Row>
          </Row>
          <Typography variant="label" color="soft">
            {body}
          </Typography>
        </Column>
      </Tappable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  slice: { paddingHorizontal: space.lg, backgroundColor: colors.card },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: space.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: { flexDirection: 'row', gap: space.md, paddingVertical: space.md },
  heading: { alignItems: 'flex-start' },
  when: { minHeight: typeScale.body.lineHeight },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.good },
}));
