const dark = {
  canvas: '#000000',
  bar: '#111111',
  sheet: '#111111',
  card: '#1C1C1C',
  raised: '#2B2B2B',
  line: '#363636',
  edge: '#808080',
  scrim: 'rgba(0, 0, 0, 0.64)',
  ink: '#FFFFFF',
  soft: '#ADADAD',
  /** A fill only: green text is `good`. */
  accent: '#62C268',
  onAccent: '#06210A',
  good: '#62C268',
  goodWash: '#16301A',
  info: '#7DB8FF',
  infoWash: '#14283F',
  warn: '#F5BE4F',
  warnWash: '#35290C',
  bad: '#FF8A80',
  badWash: '#3A1816',
  away: '#C4A8FF',
  awayWash: '#2A2142',
};

export type Palette = typeof dark;
export type ColorName = keyof Palette;

const light: Palette = {
  canvas: '#FFFFFF',
  bar: '#F5F5F5',
  sheet: '#FFFFFF',
  card: '#F6F6F6',
  raised: '#E9E9E9',
  line: '#E0E0E0',
  edge: '#858585',
  scrim: 'rgba(0, 0, 0, 0.44)',
  ink: '#000000',
  soft: '#5C5C5C',
  accent: '#62C268',
  onAccent: '#06210A',
  good: '#1E6B27',
  goodWash: '#DDF1DF',
  info: '#1557B0',
  infoWash: '#E0ECFC',
  warn: '#7A4F00',
  warnWash: '#FCEDC8',
  bad: '#B3261E',
  badWash: '#FCE6E4',
  away: '#5E35B1',
  awayWash: '#ECE4FB',
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

/** Each tone's text colour and the fill that it is readable on. */
export const tones = {
  good: { text: 'good', fill: 'goodWash' },
  info: { text: 'info', fill: 'infoWash' },
  warn: { text: 'warn', fill: 'warnWash' },
  bad: { text: 'bad', fill: 'badWash' },
  away: { text: 'away', fill: 'awayWash' },
  neutral: { text: 'soft', fill: 'raised' },
  plain: { text: 'ink', fill: 'raised' },
  accent: { text: 'onAccent', fill: 'accent' },
} as const satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;
