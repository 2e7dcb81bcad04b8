import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { HeaderAction } from '@/components/header-action';
import { RenameProjectDialog } from '@/components/rename-project-dialog';
import { SPACING } from '@/constants/theme';
import { useNavigate } from '@/hooks/use-navigate';

import type { EditorProps } from '../editor-props';
import { ArrangeDialog } from './arrange-dialog';
import { ProjectMenu } from './project-menu';

export function ToolColumn({
  width,
  ...editorProps
}: EditorProps & { readonly width: number }): ReactElement {
  const { project, photos } = editorProps;
  const { push } = useNavigate();
  const [dialogName, setDialogName] = useState<'arrange' | 'rename' | null>(null);
  const closeDialog = (): void => setDialogName(null);
  return (
    <>
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        style={{ width }}
        contentContainerStyle={styles.column}>
        <HeaderAction
          icon="share"
          label="Share"
          disabled={photos.length === 0}
          onPress={() => push(`/project/${project.id}/export?intent=share`)}
        />
        {project.subjectType !== 'custom' && (
          <HeaderAction
            icon="search"
            label="Find more"
            onPress={() => push(`/project/${project.id}/find`)}
          />
        )}
        <HeaderAction
          icon="sort"
          label="Arrange"
          disabled={project.photos.length < 2}
          onPress={() => setDialogName('arrange')}
        />
        <ProjectMenu {...editorProps} onRename={() => setDialogName('rename')} />
      </ScrollView>
      {dialogName === 'arrange' && <ArrangeDialog {...editorProps} onClose={closeDialog} />}
      {dialogName === 'rename' && <RenameProjectDialog project={project} onClose={closeDialog} />}
    </>
  );
}

const styles = StyleSheet.create({ column: { paddingHorizontal: SPACING.xxs, gap: SPACING.xs } });
