import { palettes } from '../../src/themes/palette';

export const androidLook = { smallIcon: 'ic_notification', color: palettes.light.good };
