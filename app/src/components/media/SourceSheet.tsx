import { maxPhotos, maxVideoS } from '@sitehand/core';
import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divided } from '../basics/Card';
import { IconDisc } from '../basics/Icon';
import { ListRow } from '../basics/ListRow';
import { Sheet } from '../sheets/Sheet';
import type { MediaPicker } from './useMediaPicker';

const sources = [
  { from: 'camera', kind: 'photo', glyph: Camera },
  { from: 'gallery', kind: 'photo', glyph: Images },
  { from: 'camera', kind: 'video', glyph: Video },
  { from: 'gallery', kind: 'video', glyph: Film },
] as const;

export function SourceSheet({
  picker,
  photos,
}: {
  picker: MediaPicker;
  photos: number;
}): ReactElement {
  const { t } = useTranslation('media');
  const hints = {
    photo: t(photos > 0 ? 'sources.photosLeft' : 'sources.photos', { count: maxPhotos - photos }),
    video:
      photos > 0 ? t('sources.removePhotos') : t('sources.videoLength', { seconds: maxVideoS }),
  };
  return (
    <Sheet
      visible={picker.choosing}
      covered={picker.picking}
      onClose={() => picker.setChoosing(false)}
      title={t('tray.addLabel')}
    >
      <Divided>
        {sources.map(({ from, kind, glyph }) => (
          <ListRow
            key={from + kind}
            title={t(`sources.${from}.${kind}`)}
            subtitle={hints[kind]}
            leading={
              <IconDisc
                glyph={glyph}
                tone={kind === 'video' && photos > 0 ? 'neutral' : 'good'}
                size={40}
              />
            }
            onPress={() => void picker.pick(from, kind)}
          />
        ))}
      </Divided>
    </Sheet>
  );
}
