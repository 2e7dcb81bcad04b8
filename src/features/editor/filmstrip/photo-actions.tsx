import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { HeaderAction } from '@/components/header-action';
import { Menu } from '@/components/menu';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { parseCaptureDay } from '@/core/project/capture-date';
import {
  movePhoto,
  removePhoto,
  rotatePhoto,
  skipPhotos,
  unskipPhotos,
} from '@/core/project/photo-edits';
import type { ProjectPhoto } from '@/core/project/schema';
import type { AvailabilityMap } from '@/hooks/use-asset-availability';
import { useNavigate } from '@/hooks/use-navigate';
import { formatDate } from '@/utils/format';

import { ControlHint } from '../control-row';
import type { EditorProps } from '../editor-props';
import { getPhotoStatus } from './photo-status';

interface PhotoActionsProps extends EditorProps {
  readonly photo: ProjectPhoto;
  readonly availability: AvailabilityMap;
  onClose(): void;
}

export function PhotoActions({
  project,
  editor,
  photo,
  availability,
  onClose,
}: PhotoActionsProps): ReactElement {
  const { push } = useNavigate();
  const index = project.photos.indexOf(photo);
  const status = getPhotoStatus(photo, availability);
  const isSkipped = photo.alignStatus === 'skipped';
  const captureText = [photo.takenAt && formatDate(parseCaptureDay(photo.takenAt)), photo.placeName]
    .filter(Boolean)
    .join(' · ');
  const moveItems = [
    { label: 'Move earlier', targetIndex: index - 1 },
    { label: 'Move later', targetIndex: index + 1 },
    { label: 'Move to start', targetIndex: 0 },
    { label: 'Move to end', targetIndex: project.photos.length - 1 },
  ].map(({ label, targetIndex }) => ({
    label,
    disabled: targetIndex === index || !project.photos[targetIndex],
    onPress: () => editor.editProject((current) => movePhoto(current, photo.id, targetIndex)),
  }));

  return (
    <>
      <View style={styles.row}>
        <ThemedText variant="headline" style={styles.cell}>
          Photo {index + 1} · {status.label}
        </ThemedText>
        <Button
          label="Done"
          variant="plain"
          isCompact
          onPress={onClose}
          style={styles.doneButton}
        />
      </View>
      <View style={[styles.row, styles.actions]}>
        <HeaderAction
          icon="crosshair"
          label="Adjust"
          disabled={availability.get(photo.assetId) === 'missing'}
          onPress={() => push(`/project/${project.id}/review?photoId=${photo.id}`)}
          style={styles.cell}
        />
        <HeaderAction
          icon="rotate"
          label="Rotate"
          disabled={photo.anchors === null}
          onPress={() => editor.editProject((current) => rotatePhoto(current, photo.id))}
          style={styles.cell}
        />
        <Menu
          label="Move"
          items={moveItems}
          style={styles.cell}
          renderTrigger={(openMenu) => <HeaderAction icon="swap" label="Move" onPress={openMenu} />}
        />
        <HeaderAction
          icon={isSkipped ? 'eye' : 'eyeOff'}
          label={isSkipped ? 'Include' : 'Skip'}
          onPress={() =>
            editor.editProject((current) =>
              (isSkipped ? unskipPhotos : skipPhotos)(current, [photo.id]),
            )
          }
          style={styles.cell}
        />
        <HeaderAction
          icon="trash"
          label="Remove"
          color="dangerText"
          onPress={() =>
            editor.editWithUndoToast((current) => removePhoto(current, photo.id), 'Photo removed.')
          }
          style={styles.cell}
        />
      </View>
      {status.hint ? <ControlHint>{status.hint}</ControlHint> : null}
      {captureText ? <ControlHint>{captureText}</ControlHint> : null}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  doneButton: { marginRight: -SPACING.md },
  actions: { marginHorizontal: -SPACING.sm },
});
