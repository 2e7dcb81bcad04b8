import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SegmentedControl } from '@/components/segmented-control';
import { Slider } from '@/components/slider';
import {
  BITRATE_RANGE_MBPS,
  getEffectiveSettings,
  type PaywallReason,
} from '@/core/entitlement/limits';
import { getMinBitrateMbps } from '@/core/export/summary';
import { type ExportSettings, FRAME_RATES, RESOLUTIONS } from '@/core/export/types';
import type { Project } from '@/core/project/schema';
import { canShowEveryPhoto } from '@/core/timeline/timeline';
import { useNavigate } from '@/hooks/use-navigate';
import { useTier } from '@/hooks/use-tier';
import { useStores } from '@/stores/stores-context';

import { SignatureSwitch } from './signature-switch';
import type { EncoderSupport } from './use-encoder-support';
import { formatResolution } from './wording';

interface ExportOptionsProps {
  readonly project: Project;
  /** The effective settings. */
  readonly settings: ExportSettings;
  readonly isSupported: EncoderSupport;
}

const formatBitrate = (bitrateMbps: number): string => `${bitrateMbps} Mbps`;

/** Gives the reason for each option that is disabled. */
function describeDisabledOptions(
  { project, settings, isSupported }: ExportOptionsProps,
  isPro: boolean,
): string {
  if (!isSupported()) return '';
  const frameRates = isPro ? FRAME_RATES : [];
  const formats = [
    ...RESOLUTIONS.filter((resolution) => !isSupported({ resolution })).map((resolution) => ({
      ...settings,
      resolution,
    })),
    ...frameRates.filter((fps) => !isSupported({ fps })).map((fps) => ({ ...settings, fps })),
  ].map(({ resolution, fps }) => `${formatResolution(resolution)} at ${fps} fps`);
  const minBitrateMbps = getMinBitrateMbps(project, settings.resolution);
  return [
    ...(formats.length > 0 ? [`This device can’t make ${formats.join(' or ')}.`] : []),
    ...frameRates
      .filter((fps) => !canShowEveryPhoto(project, fps))
      .map((fps) => `${fps} fps is too slow to show every photo at this speed.`),
    ...(isPro && minBitrateMbps > BITRATE_RANGE_MBPS.min
      ? [`This resolution and speed need at least ${formatBitrate(minBitrateMbps)}.`]
      : []),
  ].join(' ');
}

export function ExportOptions(props: ExportOptionsProps): ReactElement {
  const { project, settings, isSupported } = props;
  const tier = useTier();
  const { push } = useNavigate();
  const updateSettings = useStore(useStores().exports, (state) => state.updateSettings);
  const openPaywall = (reason: PaywallReason): void => push(`/paywall?reason=${reason}`);
  const footer = describeDisabledOptions(props, tier === 'pro');

  return (
    <>
      <SegmentedControl
        label="Resolution"
        value={settings.resolution}
        options={RESOLUTIONS.map((resolution) => ({
          value: resolution,
          label: formatResolution(resolution),
          isLocked: getEffectiveSettings(tier, { resolution }).resolution !== resolution,
          disabled: !isSupported({ resolution }),
        }))}
        // Each resolution starts from its own default bitrate.
        onChange={(resolution) => updateSettings({ resolution, bitrateMbps: undefined })}
        onLockedPress={() => openPaywall('resolution')}
      />
      {tier === 'pro' ? (
        <ListGroup footer={footer}>
          <ListRow
            label="Frame rate"
            accessory={
              <SegmentedControl
                label="Frame rate"
                value={settings.fps}
                options={FRAME_RATES.map((fps) => ({
                  value: fps,
                  label: `${fps}`,
                  disabled: !isSupported({ fps }) || !canShowEveryPhoto(project, fps),
                }))}
                onChange={(fps) => updateSettings({ fps })}
                style={styles.frameRates}
              />
            }
          />
          <View>
            <ListRow label="Bitrate" value={formatBitrate(settings.bitrateMbps)} />
            <Slider
              label="Bitrate"
              value={settings.bitrateMbps}
              range={{
                ...BITRATE_RANGE_MBPS,
                min: getMinBitrateMbps(project, settings.resolution),
              }}
              step={1}
              formatValue={formatBitrate}
              onChange={(bitrateMbps) => updateSettings({ bitrateMbps })}
              style={styles.slider}
            />
          </View>
          <SignatureSwitch project={project} />
        </ListGroup>
      ) : (
        <ListGroup footer={footer}>
          <ListRow
            label="Frame rate"
            value={`${settings.fps} fps`}
            accessory="lock"
            onPress={() => openPaywall('frameRate')}
          />
          <ListRow
            label="Bitrate"
            value={formatBitrate(settings.bitrateMbps)}
            accessory="lock"
            onPress={() => openPaywall('bitrate')}
          />
          <ListRow
            label="Signature"
            value="On"
            accessory="lock"
            onPress={() => openPaywall('signature')}
          />
        </ListGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frameRates: { minWidth: 148 },
  slider: { marginTop: -8 },
});
