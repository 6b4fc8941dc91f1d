import type { ReactElement } from 'react';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { Column, IconDisc, Row, Typography } from '../../components';
import { useAnnounce, useCramped } from '../../hooks';
import type { VerdictText } from './verdict-text';

export function Verdict({ glyph, tone, title, hint }: VerdictText): ReactElement {
  const springs = !useReducedMotion() && tone === 'accent';
  const cramped = useCramped();
  // Room for the longest verdict, so that the checks and the button never change place.
  const minHeight = cramped ? 84 : 60;
  // Without its distance, which changes with every step and would be read out each second.
  useAnnounce(`${tone === 'warn' ? title.replace(/ \(.*\)$/, '') : title}. ${hint}`);

  return (
    <Row gap="md" style={{ minHeight }}>
      <Animated.View style={springs && motion.spring}>
        <IconDisc glyph={glyph} tone={tone} size={48} />
      </Animated.View>
      <Column grow>
        <Typography
          role="heading"
          variant={title.length > (cramped ? 22 : 30) ? 'body' : 'heading'}
          weight="bold"
          color={tone === 'bad' ? 'bad' : 'ink'}
        >
          {title}
        </Typography>
        <Typography variant="label" color="soft">
          {hint}
        </Typography>
      </Column>
    </Row>
  );
}

const motion = css.create({
  spring: {
    animationName: css.keyframes({
      from: { transform: [{ scale: 0.4 }] },
      '60%': { transform: [{ scale: 1.15 }] },
      to: { transform: [{ scale: 1 }] },
    }),
    animationDuration: 360,
  },
});
