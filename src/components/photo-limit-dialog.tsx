import type { ReactElement } from 'react';

import { getPhotoLimit } from '@/core/entitlement/limits';
import { useNavigate } from '@/hooks/use-navigate';
import { useTier } from '@/hooks/use-tier';
import { formatCount } from '@/utils/format';

import { ConfirmDialog } from './confirm-dialog';

export function PhotoLimitDialog({ onClose }: { onClose(): void }): ReactElement {
  const tier = useTier();
  const { push } = useNavigate();
  const limit = formatCount(getPhotoLimit(tier), 'photo');
  return tier === 'free' ? (
    <ConfirmDialog
      title={`Free projects hold ${limit}`}
      message="Get Pro to use more, or deselect a photo to make room."
      actions={[{ label: 'See Pro', onPress: () => push('/paywall?reason=photoLimit') }]}
      cancelLabel="Not now"
      onClose={onClose}
    />
  ) : (
    <ConfirmDialog
      title={`A project holds ${limit}`}
      message="Deselect a photo to make room, or put the rest in another project."
      actions={[]}
      cancelLabel="OK"
      onClose={onClose}
    />
  );
}
