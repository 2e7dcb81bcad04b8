import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { SelectableStill } from '@/components/selectable-still';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import type { RecognizableProject } from '@/core/recognition/queue/photo-detector';
import type { SearchMatch } from '@/core/search/search-library-by-subject';
import { useIsWide } from '@/hooks/use-is-wide';
import { formatDate } from '@/utils/format';

import { getSubjectTexts } from './find-texts';
import type { MatchSelection } from './use-match-selection';

interface Section {
  readonly title: string;
  readonly hint?: string;
  readonly matches: readonly SearchMatch[];
}

type GridItem =
  | { readonly type: 'header'; readonly section: Section }
  | { readonly type: 'match'; readonly match: SearchMatch; readonly name: string };

interface MatchGridProps {
  readonly project: RecognizableProject;
  readonly matches: readonly SearchMatch[];
  readonly selection: MatchSelection;
}

function createGridItems(
  project: RecognizableProject,
  matches: readonly SearchMatch[],
): GridItem[] {
  const { certainTitle, uncertainTitle, uncertainHint } = getSubjectTexts(project);
  const uncertainMatches = matches
    .filter(({ isCertain }) => !isCertain)
    .sort((first, second) => second.confidence - first.confidence);
  const sections: Section[] = [
    { title: certainTitle, matches: matches.filter(({ isCertain }) => isCertain) },
    { title: uncertainTitle, hint: uncertainHint, matches: uncertainMatches },
  ];
  return sections
    .filter((section) => section.matches.length > 0)
    .flatMap((section): GridItem[] => [
      { type: 'header', section },
      ...section.matches.map((match, index): GridItem => ({
        type: 'match',
        match,
        name: `${section.title}, photo ${index + 1}`,
      })),
    ]);
}

function SectionHeader({
  section,
  selection,
}: {
  section: Section;
  selection: MatchSelection;
}): ReactElement {
  const { title, hint, matches } = section;
  const canSelectMore = !selection.isAtLimit && !matches.every(selection.isSelected);
  const isDeselecting = !canSelectMore && matches.some(selection.isSelected);
  const label = isDeselecting ? 'Deselect all' : 'Select all';
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <ThemedText role="heading" aria-level={2} variant="headline">
          {`${title} (${matches.length})`}
        </ThemedText>
        {hint ? (
          <ThemedText variant="footnote" color="textSecondary">
            {hint}
          </ThemedText>
        ) : null}
      </View>
      <Button
        isCompact
        variant="plain"
        label={label}
        accessibilityLabel={`${label}, ${title}`}
        onPress={() =>
          (isDeselecting ? selection.deselectMatches : selection.selectMatches)(matches)
        }
        style={styles.action}
      />
    </View>
  );
}

export function MatchGrid({ project, matches, selection }: MatchGridProps): ReactElement {
  const columnCount = useIsWide() ? 4 : 3;

  function renderItem({ item }: { item: GridItem }): ReactElement {
    if (item.type === 'header')
      return <SectionHeader section={item.section} selection={selection} />;
    const { match, name } = item;
    const { id, captureTimeMs } = match.asset;
    const isSelected = selection.isSelected(match);
    return (
      <SelectableStill
        photo={{ assetId: id, ...match.photoSize, anchors: match.anchors, rotation: 0 }}
        subjectType={project.subjectType}
        label={captureTimeMs === null ? name : `${name}, ${formatDate(captureTimeMs)}`}
        isSelected={isSelected}
        onToggle={() => (isSelected ? selection.deselectMatches : selection.selectMatches)([match])}
      />
    );
  }

  return (
    <FlashList
      data={createGridItems(project, matches)}
      numColumns={columnCount}
      keyExtractor={(item) => (item.type === 'header' ? item.section.title : item.match.asset.id)}
      getItemType={({ type }) => type}
      overrideItemLayout={(layout, { type }) => {
        layout.span = type === 'header' ? columnCount : 1;
      }}
      // Otherwise a section that appears above the first row starts scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={renderItem}
      contentContainerStyle={styles.grid}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SPACING.md - SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  titles: { flex: 1 },
  action: { marginRight: -SPACING.md },
});
