import { type ReactElement, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { Pill } from '@/components/pill';
import { SegmentedControl } from '@/components/segmented-control';
import { Stepper } from '@/components/stepper';
import { SwitchRow } from '@/components/switch-row';
import { BPM_FORMAT, MS_PER_PHOTO_FORMAT } from '@/core/timeline/input-formats';
import { appendTap, estimateTapTempo } from '@/core/timeline/tap-tempo';
import { getMaxRepeatCount } from '@/core/timeline/timing';
import { useNavigate } from '@/hooks/use-navigate';
import { playHaptic } from '@/utils/haptics';

import { ControlRow } from '../control-row';
import type { EditorProps } from '../editor-props';
import { LengthSummary } from './length-summary';
import { NumberControl } from './number-control';

const MODE_OPTIONS = [
  { value: 'ms', label: 'Time per photo' },
  { value: 'bpm', label: 'BPM' },
] as const;

const DIVISION_OPTIONS = [
  { value: 'full', label: 'Full beat' },
  { value: 'half', label: 'Half' },
  { value: 'quarter', label: 'Quarter' },
] as const;

export function TimingTab(props: EditorProps): ReactElement {
  const { project, photos, editor } = props;
  const { push } = useNavigate();
  const tapTimesRef = useRef<readonly number[]>([]);

  function recordTap(): void {
    playHaptic('selection');
    const tapTimesMs = appendTap(tapTimesRef.current, performance.now());
    tapTimesRef.current = tapTimesMs;
    const bpm = estimateTapTempo(tapTimesMs);
    if (bpm !== null) editor.setFields({ timingMode: 'bpm', bpm }, `tapTempo:${tapTimesMs[0]}`);
  }

  const tapButton = <Pill label="Tap tempo" onPress={recordTap} />;
  return (
    <>
      <ControlRow>
        <SegmentedControl
          label="Timing mode"
          options={MODE_OPTIONS}
          value={project.timingMode}
          onChange={(timingMode) => editor.setFields({ timingMode })}
          style={styles.modeControl}
        />
        <Pill
          icon="microphone"
          label="Listen"
          onPress={() => push(`/project/${project.id}/listen`)}
        />
      </ControlRow>
      {project.timingMode === 'bpm' ? (
        <NumberControl
          label="Tempo"
          unit="BPM"
          value={project.bpm}
          step={1}
          format={BPM_FORMAT}
          onChange={(bpm) => editor.setFields({ bpm })}>
          {tapButton}
        </NumberControl>
      ) : (
        <NumberControl
          key="ms"
          label="Time per photo"
          unit="ms"
          value={project.msPerPhoto}
          step={10}
          format={MS_PER_PHOTO_FORMAT}
          onChange={(msPerPhoto) => editor.setFields({ msPerPhoto })}>
          {tapButton}
        </NumberControl>
      )}
      {project.timingMode === 'bpm' && (
        <SegmentedControl
          label="Beat division"
          options={DIVISION_OPTIONS}
          value={project.beatDivision}
          onChange={(beatDivision) => editor.setFields({ beatDivision })}
        />
      )}
      <ControlRow isSpread>
        <SwitchRow
          label="Pulse"
          value={project.pulse}
          onChange={(pulse) => editor.setFields({ pulse })}
        />
        <ControlRow label="Repeat">
          <Stepper
            label="repeat"
            value={project.repeatCount}
            range={{ min: 1, max: getMaxRepeatCount(project, photos.length) }}
            formatValue={(value) => `${value}×`}
            onChange={(repeatCount) => editor.setFields({ repeatCount })}
          />
        </ControlRow>
      </ControlRow>
      <LengthSummary {...props} />
    </>
  );
}

const styles = StyleSheet.create({ modeControl: { flexGrow: 1 } });
