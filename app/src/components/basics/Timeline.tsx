import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles, type Tone } from '../../themes';
import { IconDisc, type Glyph } from './Icon';
import { Column, flexible, Row } from './Layout';
import { Typography } from './Typography';

export interface TimelineStep {
  key: string;
  glyph: Glyph;
  tone: Tone;
  title: string;
  detail?: string;
  /** A step with no time is still to come. */
  when?: string;
}

export function Timeline({ steps }: { steps: TimelineStep[] }): ReactElement {
  const styles = useStyles();
  return (
    <View role="list">
      {steps.map(({ key, glyph, tone, title, detail, when }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <View role="listitem" accessible key={key} style={styles.step}>
            <View style={styles.rail}>
              <IconDisc glyph={glyph} tone={tone} size={28} />
              {!isLast && <View style={styles.line} />}
            </View>
            <Column grow style={[styles.text, !isLast && styles.spaced]}>
              <Row style={styles.heading}>
                <Typography weight="medium" color={when ? 'ink' : 'soft'} style={flexible.grow}>
                  {title}
                </Typography>
                <Typography variant="caption" color="soft">
                  {when}
                </Typography>
              </Row>
              {!!detail && (
                <Typography variant="label" color="soft">
                  {detail}
                </Typography>
              )}
            </Column>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.line },
  text: { paddingTop: 2 },
  spaced: { paddingBottom: space.md },
  heading: { alignItems: 'baseline' },
}));
