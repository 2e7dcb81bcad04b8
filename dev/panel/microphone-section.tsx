import type { ReactElement } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { MicrophoneState } from '../microphone.fake';
import { PanelChoice } from './panel-choice';

interface MicrophoneSectionProps {
  readonly controls: StoreApi<MicrophoneState>;
}

export function MicrophoneSection({ controls }: MicrophoneSectionProps): ReactElement {
  return (
    <PanelChoice
      label="Microphone"
      options={[
        { value: 'device', label: 'Real' },
        { value: 'beat', label: 'Beat' },
        { value: 'noise', label: 'Noise' },
        { value: 'silence', label: 'Silence' },
      ]}
      value={useStore(controls).source}
      onChange={(source) => controls.setState({ source })}
    />
  );
}
