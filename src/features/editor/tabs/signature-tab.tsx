import type { ReactElement } from 'react';

import { DateField } from '@/components/date-field';
import { SegmentedControl } from '@/components/segmented-control';
import { getEffectiveSettings } from '@/core/entitlement/limits';
import { formatCount } from '@/core/format-count';
import { getCaptureRange } from '@/core/project/capture-date';
import type { ProjectPhoto, SignatureKind } from '@/core/project/schema';
import { getPhotoStory } from '@/core/signature/signature-text';
import { useNavigate } from '@/hooks/use-navigate';
import { useTier } from '@/hooks/use-tier';

import { ControlHint, ControlRow } from '../control-row';
import type { EditorProps } from '../editor-props';

const CAPTION_OPTIONS = [
  { value: 'none', label: 'No caption' },
  { value: 'date', label: 'Date' },
  { value: 'age', label: 'Age' },
  { value: 'dayCount', label: 'Day count' },
] as const;

function describeSignature(kind: SignatureKind, photos: readonly ProjectPhoto[]): string {
  if (kind === 'none') return 'Your video has no signature.';
  if (kind === 'details') return 'Shows the number of photos, the cycles and the timing.';
  return getPhotoStory(photos).length > 0
    ? 'Anyone who watches sees when and where the photos were taken.'
    : 'These photos have no dates or places, so app details show instead.';
}

export function SignatureTab({ project, photos, editor }: EditorProps): ReactElement {
  const { push } = useNavigate();
  const tier = useTier();
  const getAllowedKind = (signatureKind: SignatureKind): SignatureKind =>
    getEffectiveSettings(tier, { signatureKind }).signatureKind;
  const signatureKind = getAllowedKind(project.signatureKind);
  const { captionKind } = project;
  const startDate =
    project.captionStartDate ?? getCaptureRange(photos)?.earliest.slice(0, 'yyyy-MM-dd'.length);
  const startLabel = captionKind === 'age' ? 'Born on' : 'Day 1 is';
  const undatedCount = photos.filter(({ takenAt }) => takenAt === null).length;

  return (
    <>
      <SegmentedControl
        label="Signature"
        options={[
          { value: 'photoStory', label: 'Photo story' },
          { value: 'details', label: 'App details' },
          { value: 'none', label: 'None', isLocked: getAllowedKind('none') !== 'none' },
        ]}
        value={signatureKind}
        onChange={(kind) => editor.setFields({ signatureKind: kind })}
        onLockedPress={() => push('/paywall?reason=signature')}
      />
      <ControlHint>{describeSignature(signatureKind, photos)}</ControlHint>
      <SegmentedControl
        label="Caption"
        options={CAPTION_OPTIONS}
        value={captionKind}
        onChange={(kind) => editor.setFields({ captionKind: kind })}
      />
      {(captionKind === 'age' || captionKind === 'dayCount') && startDate ? (
        <ControlRow label={startLabel} isSpread>
          <DateField
            label={startLabel}
            value={startDate}
            onChange={(captionStartDate) =>
              editor.setFields({ captionStartDate }, 'captionStartDate')
            }
          />
        </ControlRow>
      ) : null}
      {captionKind === 'none' && (
        <ControlHint>
          A caption shows each photo’s date, or the time since a day you choose.
        </ControlHint>
      )}
      {captionKind !== 'none' && undatedCount > 0 && (
        <ControlHint>
          {formatCount(undatedCount, 'photo has', 'photos have')} no date, and so no caption.
        </ControlHint>
      )}
    </>
  );
}
