import type { ReactElement } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { DeviceState } from '../device-conditions';
import { PanelChoice } from './panel-choice';

interface DeviceSectionProps {
  readonly controls: StoreApi<DeviceState>;
}

export function DeviceSection({ controls }: DeviceSectionProps): ReactElement {
  const state = useStore(controls);
  return (
    <>
      <PanelChoice
        label="Photo permission"
        options={[
          { value: null, label: 'Real' },
          { value: 'undetermined', label: 'Ask' },
          { value: 'limited', label: 'Limited' },
          { value: 'denied', label: 'Denied' },
        ]}
        value={state.photoPermission}
        onChange={(photoPermission) => controls.setState({ photoPermission })}
      />
      <PanelChoice
        label="Storage during export"
        options={[
          { value: 'normal', label: 'Normal' },
          { value: 'low', label: 'Low' },
          { value: 'fillsUp', label: 'Fills up' },
        ]}
        value={state.storage}
        onChange={(storage) => controls.setState({ storage })}
      />
    </>
  );
}
