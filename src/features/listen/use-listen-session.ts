import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { type ErrorCode, getErrorCode } from '@/core/errors';
import { captureTempo, MIN_TEMPO_CONFIDENCE } from '@/core/tempo/capture-tempo';
import type { Microphone } from '@/core/tempo/types';
import { useServices } from '@/services/services-context';

export type ListenFailure = ErrorCode | 'silence' | 'noBeat' | 'unknown';

export interface ListenResult {
  readonly bpm: number;
  readonly confidence: number;
  /** `performance.now()` at one beat of the music. */
  readonly beatTimeMs: number;
}

export type ListenState =
  | { readonly status: 'checkingPermission' }
  | { readonly status: 'needsPermission' }
  | { readonly status: 'capturing'; readonly elapsedMs: number; readonly levels: readonly number[] }
  | { readonly status: 'finished'; readonly result: ListenResult }
  | { readonly status: 'failed'; readonly failure: ListenFailure };

async function runCapture(
  microphone: Microphone,
  signal: AbortSignal,
  onProgress: (state: ListenState) => void,
): Promise<ListenState> {
  let levels: readonly number[] = [];
  let lastBufferTimeMs = 0;
  onProgress({ status: 'capturing', elapsedMs: 0, levels });
  const estimate = await captureTempo(microphone, {
    signal,
    onProgress({ elapsedMs, level }) {
      levels = [...levels, level];
      lastBufferTimeMs = performance.now();
      onProgress({ status: 'capturing', elapsedMs, levels });
    },
  });
  if (!estimate) return { status: 'failed', failure: 'silence' };
  const { bpm, confidence, beatPhaseMs } = estimate;
  if (confidence < MIN_TEMPO_CONFIDENCE) return { status: 'failed', failure: 'noBeat' };
  const beatTimeMs = lastBufferTimeMs - beatPhaseMs;
  return { status: 'finished', result: { bpm, confidence, beatTimeMs } };
}

/** Captures at once unless that would show a permission prompt. Leaving the screen aborts. */
export function useListenSession(): { state: ListenState; startCapture(): void } {
  const { microphone } = useServices();
  const [state, setState] = useState<ListenState>({ status: 'checkingPermission' });
  const [requestCount, setRequestCount] = useState(0);

  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      function publishState(nextState: ListenState): void {
        if (!controller.signal.aborted) setState(nextState);
      }
      async function runSession(): Promise<ListenState> {
        if (requestCount === 0 && (await microphone.needsPermissionPrompt())) {
          return { status: 'needsPermission' };
        }
        return runCapture(microphone, controller.signal, publishState);
      }
      runSession().then(publishState, (error: unknown) =>
        publishState({ status: 'failed', failure: getErrorCode(error) ?? 'unknown' }),
      );
      return () => controller.abort();
    }, [microphone, requestCount]),
  );

  return { state, startCapture: () => setRequestCount(requestCount + 1) };
}
