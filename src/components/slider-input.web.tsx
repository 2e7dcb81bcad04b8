import { type PointerEvent, type ReactElement, useRef } from 'react';

import { RADIUS } from '@/constants/theme';

import type { SliderInputProps } from './slider-scale';

/** A transparent range input. `public/index.html` draws its focus ring on the wrapper. */
export function SliderInput(props: SliderInputProps): ReactElement {
  const isDraggingRef = useRef(false);

  function startDrag({ button }: PointerEvent): void {
    isDraggingRef.current = button === 0;
  }

  function endDrag({ currentTarget }: PointerEvent<HTMLInputElement>): void {
    if (isDraggingRef.current) props.onInput(currentTarget.valueAsNumber, true);
    isDraggingRef.current = false;
  }

  return (
    <div data-focus-ring style={{ position: 'absolute', inset: 0, borderRadius: RADIUS.sm }}>
      <input
        type="range"
        aria-label={props.label}
        aria-valuetext={props.valueText}
        min={props.range.min}
        max={props.range.max}
        step={props.step}
        value={props.value}
        disabled={props.disabled}
        onChange={({ target }) => props.onInput(target.valueAsNumber, !isDraggingRef.current)}
        onPointerDown={startDrag}
        onPointerUp={endDrag}
        onPointerCancel={endDrag}
        style={{ width: '100%', height: '100%', margin: 0, opacity: 0, cursor: 'pointer' }}
      />
    </div>
  );
}
