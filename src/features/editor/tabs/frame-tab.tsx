import type { ReactElement } from 'react';

import { SegmentedControl } from '@/components/segmented-control';
import { SwitchRow } from '@/components/switch-row';
import { ASPECTS } from '@/core/project/schema';

import type { EditorProps } from '../editor-props';
import { BackgroundControls } from './background-controls';
import { FramingControls } from './framing-controls';

const ASPECT_OPTIONS = ASPECTS.map((aspect) => ({ value: aspect, label: aspect }));

export interface FrameTabProps extends EditorProps {
  readonly areSafeAreasVisible: boolean;
  onSafeAreasChange(areVisible: boolean): void;
}

export function FrameTab(props: FrameTabProps): ReactElement {
  const { project, editor } = props;
  return (
    <>
      <SegmentedControl
        label="Aspect ratio"
        options={ASPECT_OPTIONS}
        value={project.aspect}
        onChange={(aspect) => editor.setFields({ aspect })}
      />
      <BackgroundControls {...props} />
      <FramingControls {...props} />
      <SwitchRow
        label="Even brightness"
        detail="Reduces flicker between light and dark photos"
        value={project.isExposureNormalized}
        onChange={(isExposureNormalized) => editor.setFields({ isExposureNormalized })}
      />
      <SwitchRow
        label="Show covered areas"
        detail="Where TikTok and Reels put their buttons"
        value={props.areSafeAreasVisible}
        onChange={props.onSafeAreasChange}
      />
    </>
  );
}
