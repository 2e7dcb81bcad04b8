import { type ReactElement, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type StoreApi, useStore } from 'zustand';

import { AlignedStill } from '@/components/aligned-still';
import { Icon } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { FLOATING_SHADOW, RADIUS, SPACING } from '@/constants/theme';
import { clampNumber } from '@/core/math';
import type { Project } from '@/core/project/schema';
import type { AvailabilityMap } from '@/hooks/use-asset-availability';
import { useNavigate } from '@/hooks/use-navigate';
import { useTheme } from '@/hooks/use-theme';

import type { EditorProps } from '../editor-props';
import { type DragState, getDropIndex, getShiftedIndex } from './drag-store';
import { FilmstripItem } from './filmstrip-item';
import { getIndexAtOffset, getItemOffset, ITEM_PITCH, STILL_HEIGHT, STILL_WIDTH } from './metrics';
import { PhotoCount } from './photo-count';
import { getPhotoStatus } from './photo-status';
import { useFilmstripDrag } from './use-filmstrip-drag';

/** Items mounted on each side of the viewport. */
const OVERSCAN_COUNT = 6;

interface FilmstripProps extends EditorProps {
  readonly availability: AvailabilityMap;
  readonly selectedPhotoId: string | undefined;
  onSelect(photoId: string | null): void;
}

function DraggedStill({
  project,
  dragStore,
}: {
  readonly project: Project;
  readonly dragStore: StoreApi<DragState>;
}): ReactElement | null {
  const photoId = useStore(dragStore, (state) => state.draggedPhotoId);
  const pointerX = useStore(dragStore, (state) => state.pointerX);
  const photo = photoId && project.photos.find(({ id }) => id === photoId);
  if (!photo) return null;
  return (
    <View
      testID="dragged-still"
      style={[styles.tile, styles.draggedStill, { left: pointerX - STILL_WIDTH / 2 }]}>
      <AlignedStill photo={photo} subjectType={project.subjectType} style={styles.still} />
    </View>
  );
}

/** Mounts only the items near the viewport, so its cost does not depend on the photo count. */
export function Filmstrip(props: FilmstripProps): ReactElement {
  const { project, preview, availability, selectedPhotoId, onSelect } = props;
  const { colors } = useTheme();
  const { push } = useNavigate();
  const scrollViewRef = useRef<ScrollView>(null);
  const { dragStore, dragGesture } = useFilmstripDrag(props, scrollViewRef);
  const photoCount = project.photos.length;
  const draggedPhotoId = useStore(dragStore, (state) => state.draggedPhotoId);
  const dropIndex = useStore(dragStore, (state) =>
    state.draggedPhotoId ? getDropIndex(state, photoCount) : -1,
  );
  const firstIndex = useStore(dragStore, (state) =>
    Math.max(0, getIndexAtOffset(state.scrollOffset) - OVERSCAN_COUNT),
  );
  const itemCount = useStore(
    dragStore,
    (state) => Math.ceil(state.viewportWidth / ITEM_PITCH) + 2 * OVERSCAN_COUNT,
  );
  const draggedIndex = project.photos.findIndex(({ id }) => id === draggedPhotoId);
  // A browser cancels the gesture when the pressed element unmounts or moves in the DOM.
  const mountedPhotos = [...project.photos.entries()].filter(
    ([index]) => index === draggedIndex || (index >= firstIndex && index < firstIndex + itemCount),
  );
  const selectedIndex = project.photos.findIndex(({ id }) => id === selectedPhotoId);

  useEffect(() => {
    if (selectedIndex < 0) return;
    const { scrollOffset, viewportWidth } = dragStore.getState();
    const x = clampNumber(
      scrollOffset,
      getItemOffset(selectedIndex + 1.5) - viewportWidth,
      getItemOffset(selectedIndex - 0.5),
    );
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x) });
  }, [dragStore, selectedIndex]);

  return (
    <View>
      <GestureDetector gesture={dragGesture} touchAction="pan-x">
        <View
          collapsable={false}
          role="group"
          aria-label="Filmstrip"
          onLayout={({ nativeEvent }) =>
            dragStore.setState({ viewportWidth: nativeEvent.layout.width })
          }>
          <ScrollView
            ref={scrollViewRef}
            horizontal
            scrollEnabled={draggedPhotoId === null}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => {
              if (dragStore.getState().draggedPhotoId === null)
                dragStore.setState({ scrollOffset: nativeEvent.contentOffset.x });
            }}
            contentContainerStyle={{
              width: getItemOffset(photoCount + 1) + SPACING.sm,
              height: STILL_HEIGHT + 10,
            }}>
            {mountedPhotos.map(([index, photo]) => (
              <FilmstripItem
                key={photo.id}
                photo={photo}
                subjectType={project.subjectType}
                status={getPhotoStatus(photo, availability)}
                index={getShiftedIndex(index, draggedIndex, dropIndex)}
                preview={preview}
                isSelected={
                  selectedPhotoId === undefined ? undefined : photo.id === selectedPhotoId
                }
                isDragged={photo.id === draggedPhotoId}
                onSelect={onSelect}
              />
            ))}
            <Touchable
              aria-label="Add photos"
              onPress={() => push(`/picker?projectId=${project.id}`)}
              style={[
                styles.tile,
                styles.still,
                { left: getItemOffset(photoCount), backgroundColor: colors.surface },
              ]}>
              <Icon name="plus" color="accentText" />
            </Touchable>
          </ScrollView>
          <DraggedStill project={project} dragStore={dragStore} />
        </View>
      </GestureDetector>
      <PhotoCount {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  still: { width: STILL_WIDTH, height: STILL_HEIGHT, borderRadius: RADIUS.sm },
  tile: {
    position: 'absolute',
    top: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
  },
  draggedStill: {
    transform: [{ translateY: -SPACING.sm }, { scale: 1.15 }],
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
