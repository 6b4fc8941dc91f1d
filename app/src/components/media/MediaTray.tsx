import { checkMediaSet, maxPhotos } from '@sitehand/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { radius, themedStyles } from '../../themes';
import { Column, flexible, Grid, Row } from '../basics/Layout';
import { Typography } from '../basics/Typography';
import { Button } from '../controls/Button';
import { FieldError } from '../controls/FormField';
import { LeaveGuard } from '../sheets/LeaveGuard';
import type { DraftFile } from './draft-files';
import { MediaTile } from './MediaTile';
import { MediaViewer } from './MediaViewer';
import { SourceSheet } from './SourceSheet';
import { AddTile, CornerCross, ProgressCover, UploadMark, type UploadState } from './TrayTiles';
import type { MediaPicker } from './useMediaPicker';
import { VideoMarks } from './VideoMarks';
import { nameOf } from './viewable';

interface MediaTrayProps {
  files: readonly DraftFile[];
  /** By the file's id. A file without one has not been sent yet. */
  uploads: Partial<Record<string, UploadState>>;
  picker: MediaPicker;
  /** The caller deletes the kept file, with `media.files.remove`. */
  onRemove: (file: DraftFile) => void;
  /** Nothing can be added or removed, as while the form is being sent. */
  locked?: boolean;
}

/** A form's photos or video, with the state of each upload. */
export function MediaTray({
  files,
  uploads,
  picker,
  onRemove,
  locked,
}: MediaTrayProps): ReactElement {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const [opened, setOpened] = useState<number>();
  const { preparing, problem } = picker;
  const forVideo = (files[0] ?? preparing)?.kind === 'video';
  const hasRoom = checkMediaSet([...files.map(({ kind }) => kind), 'photo']).ok;
  const slot = forVideo ? styles.wide : styles.square;

  function add(): void {
    Keyboard.dismiss();
    picker.setChoosing(true);
  }

  function remove(file: DraftFile): void {
    picker.clearProblem();
    onRemove(file);
  }

  return (
    <Column gap="sm">
      <Row>
        <Typography variant="label" weight="medium" color="soft">
          {t('label')}
        </Typography>
        <Typography variant="label" color="soft" align="right" style={flexible.grow}>
          {t('limits', { count: maxPhotos })}
        </Typography>
      </Row>
      <Grid columns={forVideo ? 1 : maxPhotos}>
        {files.map((file, index) => {
          const upload = uploads[file.id];
          return (
            <View key={file.id} style={slot}>
              <MediaTile
                item={file}
                label={nameOf(file, files)}
                onPress={() => setOpened(index)}
                style={styles.tile}
              >
                {forVideo && typeof upload !== 'number' && <VideoMarks video={file} />}
              </MediaTile>
              {upload !== undefined && <UploadMark state={upload} wide={forVideo} />}
              {!locked && (
                <CornerCross
                  label={t(`tray.remove.${file.kind}`, { number: index + 1 })}
                  onPress={() => remove(file)}
                />
              )}
            </View>
          );
        })}
        {preparing && (
          <View style={[slot, styles.tile]}>
            <ProgressCover
              label={t(`tray.preparing.${preparing.kind}`)}
              fraction={preparing.progress}
              labelled={forVideo}
            />
            <CornerCross label={t('tray.cancel')} onPress={picker.cancel} />
          </View>
        )}
        {hasRoom && !preparing && !locked && (
          <View style={slot}>
            <AddTile onPress={add} />
          </View>
        )}
      </Grid>
      <FieldError message={problem?.message} />
      {problem?.openSettings && (
        <Button small variant="outline" label={t('openSettings')} onPress={problem.openSettings} />
      )}
      {preparing && <LeaveGuard when wording={t('leave', { returnObjects: true })} />}
      <SourceSheet picker={picker} photos={files.length} />
      <MediaViewer items={files} index={opened} onShow={setOpened} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  square: { aspectRatio: 1 },
  wide: { aspectRatio: 3 },
  tile: { borderRadius: radius.field, backgroundColor: colors.raised },
}));
