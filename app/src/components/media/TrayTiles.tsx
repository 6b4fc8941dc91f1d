import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  palettes,
  radius,
  SchemeContext,
  size,
  space,
  themedStyles,
  type ColorName,
} from '../../themes';
import { Icon, IconDisc } from '../basics/Icon';
import { LevelBar } from '../basics/LevelBar';
import { Typography } from '../basics/Typography';
import { Tappable } from '../controls/Tappable';
import { OnPicture } from './OnPicture';

/** How a file's upload stands: the fraction sent so far, or how it ended. */
export type UploadState = number | 'done' | 'failed';

function Caption({ text, color }: { text: string; color?: ColorName }): ReactElement {
  return (
    <Typography
      variant="caption"
      weight="bold"
      color={color}
      align="center"
      maxFontSizeMultiplier={1.4}
    >
      {text}
    </Typography>
  );
}

export function ProgressCover({
  label,
  fraction,
  labelled,
}: {
  label: string;
  fraction: number;
  labelled: boolean;
}): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <SchemeContext value="dark">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.cover, styles.dimmed]}
      >
        <Caption text={t(labelled ? 'tray.labelAndPercent' : 'tray.percent', { label, percent })} />
        <View style={styles.bar}>
          <LevelBar fraction={fraction} color="accent" />
        </View>
      </View>
    </SchemeContext>
  );
}

export function UploadMark({ state, wide }: { state: UploadState; wide: boolean }): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  if (typeof state === 'number') {
    return <ProgressCover label={t('tray.uploading')} fraction={state} labelled={wide} />;
  }
  return state === 'done' ? (
    <View accessible role="img" aria-label={t('tray.uploaded')} style={styles.done}>
      <IconDisc glyph={Check} tone="accent" size={20} />
    </View>
  ) : (
    <View style={[styles.cover, styles.failed]}>
      <Icon glyph={CircleAlert} color="bad" />
      <Caption text={t('tray.failed')} color="bad" />
    </View>
  );
}

export function CornerCross({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={onPress} style={styles.corner}>
      <OnPicture style={styles.cross}>
        <Icon glyph={X} size={12} bold />
      </OnPicture>
    </Tappable>
  );
}

export function AddTile({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  return (
    <Tappable aria-label={t('tray.addLabel')} onPress={onPress} style={[styles.cover, styles.add]}>
      <Icon glyph={Camera} size={size.barIcon} />
      <Caption text={t('tray.add')} />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.field,
  },
  dimmed: { backgroundColor: palettes.dark.scrim },
  bar: { width: '64%' },
  done: { position: 'absolute', left: space.xs, bottom: space.xs, pointerEvents: 'none' },
  failed: {
    borderWidth: 1.5,
    borderColor: colors.bad,
    backgroundColor: colors.badWash,
    pointerEvents: 'none',
  },
  add: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.edge },
  // It overhangs the tile, so that a tap on the middle of a small one opens it and removes nothing.
  corner: {
    position: 'absolute',
    top: -space.lg,
    right: -space.lg,
    width: size.target,
    height: size.target,
    padding: space.xs,
    justifyContent: 'flex-end',
  },
  cross: { width: 20, height: 20 },
}));
