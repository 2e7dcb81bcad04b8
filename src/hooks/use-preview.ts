import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { getExposureGains } from '@/core/analysis/exposure';
import { getEffectiveSettings } from '@/core/entitlement/limits';
import type { Project, ProjectPhoto } from '@/core/project/schema';
import { composeProject } from '@/core/scene/composition';
import { getOutputSize } from '@/core/scene/output-size';
import { useServices } from '@/services/services-context';
import { createPreviewStore, type PreviewStore } from '@/stores/preview-store';
import { startAnimationLoop } from '@/utils/animation-loop';
import { describeError } from '@/utils/describe-error';

import { usePhotoStatistics } from './use-photo-statistics';
import { useShowToast } from './use-show-toast';
import { useTier } from './use-tier';

/** Scenes scale with the output, so one resolution previews them all. */
export const PREVIEW_RESOLUTION = 1080;

/** Plays `photos` as the tier would export them, while the calling screen has focus. */
export function usePreview(project: Project, photos: readonly ProjectPhoto[]): PreviewStore {
  const services = useServices();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [preview] = useState(() => createPreviewStore(services, !isMotionReduced));
  const isPlaying = useStore(preview, (state) => state.isPlaying);
  const { signatureKind } = getEffectiveSettings(useTier(), {
    signatureKind: project.signatureKind,
  });
  const statistics = usePhotoStatistics(photos, project.isExposureNormalized);

  useEffect(() => {
    if (!isFocused) return;
    let isCurrent = true;
    const input = {
      project: { ...project, signatureKind },
      photos,
      size: getOutputSize(project.aspect, PREVIEW_RESOLUTION),
    };
    composeProject(services.rasterizer, input, getExposureGains(statistics)).then(
      (composition) => {
        if (isCurrent)
          preview.getState().setSource(photos.length > 0 ? { composition, timing: project } : null);
      },
      (error: unknown) => showToast(describeError(error)),
    );
    return () => {
      isCurrent = false;
    };
  }, [isFocused, photos, preview, project, services, showToast, signatureKind, statistics]);

  useEffect(() => (isFocused ? preview.getState().releaseImages : undefined), [isFocused, preview]);

  useEffect(() => {
    if (!isFocused || !isPlaying) return;
    return startAnimationLoop(preview.getState().advanceTime);
  }, [isFocused, isPlaying, preview]);

  return preview;
}
