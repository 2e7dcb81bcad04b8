import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getShortSide } from '@/core/geometry/size';
import { clampNumber } from '@/core/math';

import {
  canSaveDraft,
  getMarkerPosition,
  getVisibleIndices,
  MARKER_RADIUS,
  type MarkerIndex,
} from '../marker-draft';
import type { MarkerEditor } from '../use-marker-editor';
import type { PhotoImages } from '../use-photo-images';
import { Magnifier } from './magnifier';
import { type Still, StillInset } from './still-inset';

const MARGIN = 12;

interface StageInsetsProps {
  readonly editor: MarkerEditor;
  readonly images: PhotoImages;
  readonly previousStill: Still | null;
}

/** The magnifier, and either the live result or the guide. They give way to the markers. */
export function StageInsets({
  editor: { context, draft },
  images,
  previousStill,
}: StageInsetsProps): ReactElement {
  const { photo, subjectType, stageSize } = context;
  const diameter = Math.round(clampNumber(0.26 * getShortSide(stageSize), 72, 168));
  const visibleIndices = getVisibleIndices(draft, context);

  function getCorner(index: MarkerIndex): 'left' | 'right' | null {
    const [x, y] = getMarkerPosition(draft, index);
    const extent = MARGIN + diameter + 1.5 * MARKER_RADIUS;
    if (y > extent) return null;
    if (x < extent) return 'left';
    return x > stageSize.width - extent ? 'right' : null;
  }

  const isMirrored = getCorner(draft.activeIndex) === 'left';
  const isStillCovered = visibleIndices.some(
    (index) => getCorner(index) === (isMirrored ? 'left' : 'right'),
  );
  return (
    <View style={[styles.row, isMirrored && styles.mirrored]}>
      <View>
        {visibleIndices.length > 0 && (
          <Magnifier draft={draft} image={images.detail} diameter={diameter} />
        )}
      </View>
      {!isStillCovered && canSaveDraft(draft, context) && (
        <StillInset
          label="Result"
          // Saving resets the rotation.
          still={{ photo: { ...photo, anchors: draft.anchors, rotation: 0 }, image: images.photo }}
          underlay={previousStill}
          subjectType={subjectType}
          width={Math.round(0.85 * diameter)}
        />
      )}
      {!isStillCovered && visibleIndices.length < 2 && previousStill && (
        <StillInset
          label="Previous photo"
          still={previousStill}
          subjectType={subjectType}
          width={Math.round(1.15 * diameter)}
          hasMarkers
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    top: MARGIN,
    left: MARGIN,
    right: MARGIN,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  mirrored: { flexDirection: 'row-reverse' },
});
