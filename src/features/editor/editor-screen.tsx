import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProjectGate } from '@/components/project-gate';
import { Screen } from '@/components/screen';
import { MaxFontScaleContext } from '@/components/themed-text';
import { MAX_FONT_SCALE, SPACING } from '@/constants/theme';
import { getPreviewPhotos } from '@/core/project/photos';
import type { Project } from '@/core/project/schema';
import { type AvailabilityMap, useAssetAvailability } from '@/hooks/use-asset-availability';
import { useIsWide } from '@/hooks/use-is-wide';
import { usePreview } from '@/hooks/use-preview';
import { useProjectEditor } from '@/hooks/use-project-editor';

import { ControlPanel, type TabName } from './control-panel';
import { EditorHeader } from './editor-header';
import { EditorNotice } from './editor-notice';
import { Filmstrip } from './filmstrip/filmstrip';
import { PhotoActions } from './filmstrip/photo-actions';
import { PlaybackBar } from './playback-bar';
import { PreviewStage } from './stage/preview-stage';
import { useEditorShortcuts } from './use-editor-shortcuts';

/** A `remote` photo stays in the video, because the export downloads it. */
function getExcludedAssetIds(availability: AvailabilityMap): Set<string> {
  return new Set(
    [...availability].filter(([, value]) => value !== 'remote').map(([assetId]) => assetId),
  );
}

function Editor({ project }: { readonly project: Project }): ReactElement {
  const isWide = useIsWide();
  const editor = useProjectEditor(project.id);
  const availability = useAssetAvailability(project.photos);
  const photos = getPreviewPhotos(project.photos, getExcludedAssetIds(availability));
  const preview = usePreview(project, photos);
  const [tabName, setTabName] = useState<TabName>('timing');
  const [selectedPhotoId, setSelectedPhotoId] = useState<string | null>(null);
  const [areSafeAreasVisible, setAreSafeAreasVisible] = useState(false);
  const selectedPhoto = project.photos.find(({ id }) => id === selectedPhotoId);
  const editorProps = { project, photos, editor, preview };

  function selectPhoto(photoId: string | null): void {
    setSelectedPhotoId(photoId);
    if (photoId === null) return;
    preview.getState().setPlaying(false);
    preview.getState().seekToPhoto(photoId);
  }

  function selectTab(name: TabName): void {
    setTabName(name);
    setSelectedPhotoId(null);
  }

  useEditorShortcuts(editorProps, selectedPhoto?.id, selectPhoto);

  return (
    <Screen
      width="wide"
      hasBottomInset={isWide}
      header={<EditorHeader {...editorProps} />}
      contentStyle={isWide && styles.wideContent}>
      <MaxFontScaleContext value={MAX_FONT_SCALE.bar}>
        <View style={styles.previewColumn}>
          <EditorNotice {...editorProps} />
          <PreviewStage
            {...editorProps}
            tabName={selectedPhoto ? null : tabName}
            areSafeAreasVisible={areSafeAreasVisible}
            excludedPhoto={
              selectedPhoto && !photos.includes(selectedPhoto) ? selectedPhoto : undefined
            }
          />
          <PlaybackBar {...editorProps} onPlay={() => selectPhoto(null)} />
          <Filmstrip
            {...editorProps}
            availability={availability}
            selectedPhotoId={selectedPhoto?.id}
            onSelect={selectPhoto}
          />
        </View>
        <ControlPanel
          {...editorProps}
          tabName={tabName}
          areSafeAreasVisible={areSafeAreasVisible}
          onSafeAreasChange={setAreSafeAreasVisible}
          onTabChange={selectTab}>
          {selectedPhoto && (
            <PhotoActions
              {...editorProps}
              photo={selectedPhoto}
              availability={availability}
              onClose={() => selectPhoto(null)}
            />
          )}
        </ControlPanel>
      </MaxFontScaleContext>
    </Screen>
  );
}

export function EditorScreen(): ReactElement {
  return <ProjectGate>{(project) => <Editor key={project.id} project={project} />}</ProjectGate>;
}

const styles = StyleSheet.create({
  wideContent: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingRight: SPACING.md,
    paddingBottom: SPACING.md,
  },
  previewColumn: { flex: 1, overflow: 'hidden' },
});
