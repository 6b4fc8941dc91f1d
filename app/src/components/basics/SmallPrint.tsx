import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { flexible, Row } from './Layout';
import { Typography } from './Typography';

interface RemarkProps {
  glyph: Glyph;
  text: string;
  lines?: number;
}

export function Remark({ glyph, text, lines }: RemarkProps): ReactElement {
  return (
    <Row>
      <Icon glyph={glyph} size={16} color="soft" />
      <Typography variant="label" color="soft" numberOfLines={lines} style={flexible.grow}>
        {text}
      </Typography>
    </Row>
  );
}

export function Footnote({ text, style }: { text: string; style?: TextStyle }): ReactElement {
  return (
    <Typography variant="label" color="soft" align="center" style={style}>
      {text}
    </Typography>
  );
}
