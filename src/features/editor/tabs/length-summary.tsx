import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { Pill } from '@/components/pill';
import { formatCount } from '@/core/format-count';
import { getBarCount, roundRepeatCountToBar } from '@/core/timeline/bars';
import { getDurationMs, MAX_DURATION_MS } from '@/core/timeline/timing';
import { formatPreciseDuration } from '@/utils/format';

import { ControlHint, ControlRow } from '../control-row';
import type { EditorProps } from '../editor-props';

export function LengthSummary({ project, photos, editor }: EditorProps): ReactElement {
  const durationMs = getDurationMs(project, photos.length);
  const lengthText = `Length ${formatPreciseDuration(durationMs)}`;
  if (durationMs > MAX_DURATION_MS) {
    return (
      <Banner
        tone="warning"
        message={`${lengthText}. A video can last up to 10 minutes: use fewer repeats, fewer photos or faster timing.`}
      />
    );
  }
  if (project.timingMode === 'ms') return <ControlHint>{lengthText}</ControlHint>;
  const barCount = Number(getBarCount(project, photos.length).toFixed(2));
  const repeatCount = roundRepeatCountToBar(project, photos.length) ?? project.repeatCount;
  return (
    <ControlRow isSpread>
      <ControlHint>
        {lengthText} · {formatCount(barCount, 'bar')}
      </ControlHint>
      {repeatCount !== project.repeatCount && (
        <Pill
          label={`End on a bar: ${repeatCount}×`}
          onPress={() => editor.setFields({ repeatCount })}
        />
      )}
    </ControlRow>
  );
}
