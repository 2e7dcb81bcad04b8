import { FREE_PHOTO_LIMIT } from '@/core/entitlement/limits';
import { useNavigate } from '@/hooks/use-navigate';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStores } from '@/stores/stores-context';
import { describeError } from '@/utils/describe-error';

interface ProjectActions {
  duplicateProject(projectId: string): void;
  deleteProject(projectId: string): void;
}

export function useProjectActions(): ProjectActions {
  const { projects } = useStores();
  const { push } = useNavigate();
  const showToast = useShowToast();
  const showError = (error: unknown): void => showToast(describeError(error));

  async function duplicateProject(projectId: string): Promise<void> {
    const result = await projects.getState().duplicateProject(projectId);
    if (result === 'photoLimit') {
      showToast(
        `Free projects hold up to ${FREE_PHOTO_LIMIT} photos, so this one can’t be copied.`,
        {
          label: 'See Pro',
          onPress: () => push('/paywall?reason=photoLimit'),
        },
      );
    }
  }

  return {
    duplicateProject: (projectId) => void duplicateProject(projectId).catch(showError),
    deleteProject: (projectId) =>
      void projects.getState().deleteProject(projectId).catch(showError),
  };
}
