import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { ProjectPreview } from '@/components/project-preview';
import { ThemedText } from '@/components/themed-text';
import { FREE_PHOTO_LIMIT } from '@/core/entitlement/limits';
import type { ExportSummary } from '@/core/export/summary';
import type { Project } from '@/core/project/schema';
import { useNavigate } from '@/hooks/use-navigate';
import { usePreview } from '@/hooks/use-preview';

import { ExportHeader } from './export-header';
import { ExportNotices } from './export-notices';
import { ExportOptions } from './export-options';
import { MediaLayout } from './media-layout';
import type { EncoderSupport } from './use-encoder-support';
import { describeContent } from './wording';

interface ExportFormProps {
  readonly project: Project;
  readonly summary: ExportSummary;
  readonly isSupported: EncoderSupport;
  readonly canExport: boolean;
  onExport(): void;
  onChoosePhotos(): void;
}

export function ExportForm({
  project,
  summary,
  isSupported,
  canExport,
  onExport,
  onChoosePhotos,
}: ExportFormProps): ReactElement {
  const { push } = useNavigate();
  const preview = usePreview(project, summary.photos);
  const footer =
    summary.refusal === 'exportOverLimit' ? (
      <>
        <Button label={`Choose ${FREE_PHOTO_LIMIT} photos`} onPress={onChoosePhotos} />
        <Button
          label="Upgrade to Pro"
          variant="secondary"
          onPress={() => push('/paywall?reason=photoLimit')}
        />
      </>
    ) : (
      <Button label="Export video" disabled={!canExport} onPress={onExport} />
    );

  return (
    <MediaLayout
      header={<ExportHeader projectId={project.id} />}
      footer={footer}
      mediaSize={summary.encoderSettings}
      renderMedia={(size) => <ProjectPreview preview={preview} size={size} />}>
      <ThemedText variant="subheadline" color="textSecondary" align="center">
        {describeContent(summary, project.photos.length)}
      </ThemedText>
      <ExportNotices projectId={project.id} summary={summary} isSupported={isSupported} />
      <ExportOptions project={project} settings={summary.settings} isSupported={isSupported} />
    </MediaLayout>
  );
}
