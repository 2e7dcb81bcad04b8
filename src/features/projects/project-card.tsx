import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AlignedStill } from '@/components/aligned-still';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Menu, type MenuItem } from '@/components/menu';
import { ThemedText } from '@/components/themed-text';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '@/constants/theme';
import { formatCount } from '@/core/format-count';
import type { ProjectSummary } from '@/core/project/summary';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useTheme } from '@/hooks/use-theme';
import { formatDuration, formatRelativeDate } from '@/utils/format';
import { playHaptic } from '@/utils/haptics';

import type { ProjectEntry } from './use-project-entries';

const DELETE_ACTION_WIDTH = 72;

interface ProjectCardProps {
  readonly entry: ProjectEntry;
  onOpen(): void;
  onRename(): void;
  onDuplicate(): void;
  onDelete(): void;
}

function describeSummary({ photoCount, durationMs, updatedAt }: ProjectSummary): string {
  return [
    formatCount(photoCount, 'photo'),
    formatDuration(durationMs),
    // A narrow card wraps before the date and not inside it.
    formatRelativeDate(updatedAt).replaceAll(' ', '\u00A0'),
  ].join(' · ');
}

export function ProjectCard({
  entry: { name, summary, failureMessage },
  onOpen,
  onRename,
  onDuplicate,
  onDelete,
}: ProjectCardProps): ReactElement {
  const { colors } = useTheme();
  const isCompact = useIsCompact('width');
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A browser sends a click at the end of a mouse drag, even after the row has closed.
  const isSwipingRef = useRef(false);
  const editItems: MenuItem[] = [
    { label: 'Rename', icon: 'edit', onPress: onRename },
    { label: 'Duplicate', icon: 'duplicate', onPress: onDuplicate },
  ];

  function completeSwipe(): void {
    playHaptic('drop');
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      containerStyle={styles.container}
      childrenContainerStyle={styles.foreground}
      rightThreshold={DELETE_ACTION_WIDTH}
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
      onSwipeableClose={() => setTimeout(() => (isSwipingRef.current = false))}
      onSwipeableWillOpen={completeSwipe}
      renderRightActions={() => (
        <View style={[styles.deleteAction, { backgroundColor: colors.destructive }]}>
          <Icon name="trash" color="onAccent" />
        </View>
      )}>
      <Touchable
        onPress={() => !isSwipingRef.current && onOpen()}
        style={[
          styles.card,
          isCompact && styles.compactCard,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
        highlightColor="surfacePressed">
        <View style={[styles.cover, { backgroundColor: colors.control }]}>
          <Icon
            name={summary ? 'photo' : 'warning'}
            color={summary ? 'textSecondary' : 'warningText'}
          />
          {summary?.coverPhoto && (
            <AlignedStill
              photo={summary.coverPhoto}
              subjectType={summary.subjectType}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
        <View style={styles.labels}>
          <ThemedText variant="headline" numberOfLines={summary ? 1 : undefined}>
            {name}
          </ThemedText>
          <ThemedText
            variant={isCompact || !summary ? 'footnote' : 'subheadline'}
            color="textSecondary">
            {summary ? describeSummary(summary) : failureMessage}
          </ThemedText>
        </View>
      </Touchable>
      <Menu
        label={name}
        style={styles.menu}
        items={[
          ...(summary ? editItems : []),
          { label: 'Delete', icon: 'trash', isDestructive: true, onPress: onDelete },
        ]}
        renderTrigger={(openMenu) => (
          <IconButton
            icon="more"
            label={`Options for ${name}`}
            color="textSecondary"
            onPress={openMenu}
          />
        )}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: SPACING.md, marginBottom: SPACING.sm, overflow: 'visible' },
  foreground: { justifyContent: 'center' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.sm,
    paddingRight: MIN_TARGET_SIZE,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
    outlineOffset: -2,
  },
  compactCard: { gap: 10, paddingRight: 36 },
  cover: {
    width: 44,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    overflow: 'hidden',
  },
  labels: { flex: 1, gap: SPACING.xxs },
  menu: { position: 'absolute', right: SPACING.xs },
  deleteAction: {
    width: DELETE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACING.sm,
    borderRadius: RADIUS.card,
  },
});
