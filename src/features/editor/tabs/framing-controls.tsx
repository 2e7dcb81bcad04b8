import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/banner';
import { Pill } from '@/components/pill';
import { Slider } from '@/components/slider';
import { formatCount } from '@/core/format-count';
import { moveSubject, resizeSubject } from '@/core/project/framing-edits';
import { DEFAULT_FRAMING } from '@/core/project/create-project';
import { skipPhotos } from '@/core/project/photo-edits';
import { SUBJECT_SIZE_RANGE } from '@/core/project/schema';
import {
  findOverEnlargedPhotos,
  getFillSubjectSize,
  MAX_ENLARGEMENT,
} from '@/core/scene/subject-size';
import { PREVIEW_RESOLUTION } from '@/hooks/use-preview';

import { ControlHint, ControlRow } from '../control-row';
import type { EditorProps } from '../editor-props';

/** "Fill the frame" leaves no border in this share of the photos. */
const FILLED_SHARE = 0.9;
const UNIT_RANGE = { min: 0, max: 1 };
// The size slider is logarithmic, so that equal steps look equal.
const LOG_SIZE_RANGE = {
  min: Math.log(SUBJECT_SIZE_RANGE.min),
  max: Math.log(SUBJECT_SIZE_RANGE.max),
};

const formatPercent = (fraction: number): string => `${Math.round(100 * fraction)}%`;

export function FramingControls({
  project,
  photos,
  editor,
  preview,
}: EditorProps): ReactElement | null {
  const composition = useStore(preview, (state) => state.source?.composition);
  if (!composition) return null;
  const { framing } = project;
  const subjectSize = framing.subjectSize ?? composition.anchorDistance / PREVIEW_RESOLUTION;
  const enlargedIds = findOverEnlargedPhotos(photos, composition.anchorDistance).map(
    ({ id }) => id,
  );
  const isDefault =
    framing.subjectSize === null &&
    framing.centerX === DEFAULT_FRAMING.centerX &&
    framing.centerY === DEFAULT_FRAMING.centerY;
  const sliderProps = { onCommit: editor.endEditGroup, style: styles.slider };

  const fillFrame = (): void => {
    const size = getFillSubjectSize(composition.placements, composition.size, FILLED_SHARE);
    editor.editProject((current) => resizeSubject(current, size));
  };
  const resetFraming = (): unknown =>
    editor.editProject((current) => ({
      ...moveSubject(current, DEFAULT_FRAMING.centerX, DEFAULT_FRAMING.centerY),
      framing: DEFAULT_FRAMING,
    }));
  const skipEnlargedPhotos = (): unknown =>
    editor.editWithUndoToast(
      (current) => skipPhotos(current, enlargedIds),
      `${formatCount(enlargedIds.length, 'photo')} skipped.`,
    );

  return (
    <>
      <ControlRow label="Size">
        <Slider
          {...sliderProps}
          label="Subject size"
          value={Math.log(subjectSize)}
          range={LOG_SIZE_RANGE}
          formatValue={(value) => formatPercent(Math.exp(value))}
          onChange={(value) =>
            editor.editProject((current) => resizeSubject(current, Math.exp(value)), 'subjectSize')
          }
        />
      </ControlRow>
      {enlargedIds.length > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(enlargedIds.length, 'photo is', 'photos are')} enlarged more than ${MAX_ENLARGEMENT}× and may look blurry.`}
          action={
            enlargedIds.length < photos.length
              ? { label: 'Skip', onPress: skipEnlargedPhotos }
              : undefined
          }
        />
      )}
      <ControlRow>
        <Pill icon="expand" label="Fill the frame" onPress={fillFrame} />
        <Pill icon="reset" label="Automatic" disabled={isDefault} onPress={resetFraming} />
      </ControlRow>
      <ControlRow label="Across">
        <Slider
          {...sliderProps}
          label="Horizontal position"
          value={framing.centerX}
          range={UNIT_RANGE}
          formatValue={formatPercent}
          onChange={(x) =>
            editor.editProject(
              (current) => moveSubject(current, x, current.framing.centerY),
              'centerX',
            )
          }
        />
      </ControlRow>
      <ControlRow label="Down">
        <Slider
          {...sliderProps}
          label="Vertical position"
          value={framing.centerY}
          range={UNIT_RANGE}
          formatValue={formatPercent}
          onChange={(y) =>
            editor.editProject(
              (current) => moveSubject(current, current.framing.centerX, y),
              'centerY',
            )
          }
        />
      </ControlRow>
      <ControlHint>You can also drag and pinch the preview.</ControlHint>
    </>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1 } });
