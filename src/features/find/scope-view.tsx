import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AlignedStill } from '@/components/aligned-still';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { PhotoPermissionPrompt } from '@/components/photo-permission-prompt';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { ThemedText } from '@/components/themed-text';
import { RADIUS, SPACING } from '@/constants/theme';
import type { RecognizableProject } from '@/core/recognition/queue/photo-detector';
import { usePhotoPermission } from '@/hooks/use-photo-permission';
import { useTheme } from '@/hooks/use-theme';

import { getSubjectTexts, SCREEN_TITLE } from './find-texts';
import { ScopeFields } from './scope-fields';
import type { SearchScope } from './search-scope';

const EXAMPLE_COUNT = 3;

interface ScopeViewProps {
  readonly project: RecognizableProject;
  readonly scope: SearchScope;
  onChange(scope: SearchScope): void;
  onSearch(): void;
}

export function ScopeView({ project, scope, onChange, onSearch }: ScopeViewProps): ReactElement {
  const { colors } = useTheme();
  const { value: permission, reload: refreshPermission } = usePhotoPermission();
  const examples = project.photos
    .filter(({ alignStatus }) => alignStatus === 'auto' || alignStatus === 'manual')
    .slice(0, EXAMPLE_COUNT);
  const header = <ScreenHeader title={SCREEN_TITLE} fallbackHref={`/project/${project.id}`} />;
  if (permission === 'undetermined' || permission === 'denied') {
    return (
      <Screen isScrollable header={header}>
        <PhotoPermissionPrompt permission={permission} onChange={refreshPermission} />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      isShort
      header={header}
      footer={<Button label="Search" icon="search" onPress={onSearch} />}>
      <View style={styles.examples}>
        {examples.map((photo) => (
          <AlignedStill
            key={photo.id}
            photo={photo}
            subjectType={project.subjectType}
            style={[styles.example, { backgroundColor: colors.surface }]}
          />
        ))}
      </View>
      <ThemedText role="heading" aria-level={2} variant="title3" align="center">
        {getSubjectTexts(project).heading}
      </ThemedText>
      <ScopeFields project={project} scope={scope} onChange={onChange} />
      {permission === 'limited' && <Banner message="Only the photos you allowed are searched." />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  example: { width: 84, height: 112, borderRadius: RADIUS.button },
});
