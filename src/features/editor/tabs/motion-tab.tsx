import type { ReactElement } from 'react';

import { Pill } from '@/components/pill';
import { ThemedText } from '@/components/themed-text';
import { createPresetPath, type MotionPreset } from '@/core/project/motion-path';

import { ControlHint, ControlRow } from '../control-row';
import type { EditorProps } from '../editor-props';

const PRESETS: readonly { preset: MotionPreset; label: string }[] = [
  { preset: 'line', label: 'Line' },
  { preset: 'wave', label: 'Wave' },
  { preset: 'loop', label: 'Loop' },
];

export function MotionTab({ project, editor }: EditorProps): ReactElement {
  const hasPath = project.motionPath.length > 0;
  return (
    <>
      <ControlRow isSpread>
        <ThemedText variant="headline">
          {hasPath ? 'Draw again to change it' : 'Draw a path on the preview'}
        </ThemedText>
        {hasPath && (
          <Pill
            label="Clear"
            accessibilityLabel="Clear path"
            onPress={() => editor.setFields({ motionPath: [] })}
          />
        )}
      </ControlRow>
      <ControlRow label="Or use">
        {PRESETS.map(({ preset, label }) => (
          <Pill
            key={preset}
            label={label}
            onPress={() => editor.setFields({ motionPath: createPresetPath(preset) })}
          />
        ))}
      </ControlRow>
      <ControlHint>
        The subject travels along it, one dot for each photo, and starts again with every repeat.
      </ControlHint>
    </>
  );
}
