import { getEncoderSettings } from '@/core/export/summary';
import { type ExportSettings, FRAME_RATES, RESOLUTIONS } from '@/core/export/types';
import type { Aspect } from '@/core/project/schema';
import { useAsyncValue } from '@/hooks/use-async-value';
import { useServices } from '@/services/services-context';

type Format = Pick<ExportSettings, 'resolution' | 'fps'>;

/** Tells whether the device can encode the current settings with `changes` applied. */
export type EncoderSupport = (changes?: Partial<Format>) => boolean;

const FORMATS = RESOLUTIONS.flatMap((resolution) =>
  FRAME_RATES.map((fps) => ({ resolution, fps })),
);

/** A format counts as supported until the device answers. The job asks again before it encodes. */
export function useEncoderSupport(aspect: Aspect, settings: ExportSettings): EncoderSupport {
  const { videoWriter } = useServices();
  const { value: results } = useAsyncValue(
    () =>
      Promise.all(
        FORMATS.map((format) =>
          videoWriter.canEncode(getEncoderSettings({ aspect }, { ...settings, ...format })),
        ),
      ),
    `${aspect} ${settings.bitrateMbps}`,
  );
  return (changes) => {
    const { resolution, fps } = { ...settings, ...changes };
    const index = FORMATS.findIndex(
      (format) => format.resolution === resolution && format.fps === fps,
    );
    return results?.[index] ?? true;
  };
}
