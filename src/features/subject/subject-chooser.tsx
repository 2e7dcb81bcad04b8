import type { Href } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SegmentedControl } from '@/components/segmented-control';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import type { Subject } from '@/core/project/schema';
import { useAsyncPress } from '@/hooks/use-async-press';
import { describeError } from '@/utils/describe-error';

import { CandidatePhoto } from './candidate-photo';
import { PhotoStepper } from './photo-stepper';
import { getPrompt, SUBJECT_OPTIONS } from './subject-texts';
import { useSubjectDraft } from './use-subject-draft';
import { WordField } from './word-field';

export interface SubjectChoice {
  readonly subject: Subject;
  /** The photo on which the user places markers next. Null for automatic alignment. */
  readonly manualPhotoIndex: number | null;
}

interface SubjectChooserProps {
  readonly assetIds: readonly string[];
  readonly currentSubject: Subject | null;
  readonly fallbackHref: Href;
  onChoose(choice: SubjectChoice): Promise<void> | void;
}

export function SubjectChooser({
  assetIds,
  currentSubject,
  fallbackHref,
  onChoose,
}: SubjectChooserProps): ReactElement {
  const draft = useSubjectDraft(assetIds, currentSubject);
  const { subject, alignment, search, photoIndex } = draft;
  const { isBusy, handlePress: submitChoice } = useAsyncPress(
    () =>
      alignment &&
      onChoose({ subject, manualPhotoIndex: alignment === 'manual' ? photoIndex : null }),
  );
  const isText = subject.subjectType === 'text';
  const hasTypedWord =
    Boolean(subject.subjectText) &&
    subject.subjectText !== currentSubject?.subjectText &&
    !draft.selectedCandidate;
  const prompt = getPrompt(draft);

  return (
    <Screen
      isScrollable
      contentStyle={{ paddingTop: 0, paddingBottom: SPACING.sm }}
      header={
        <ScreenHeader
          title={currentSubject ? 'Change subject' : 'Choose a subject'}
          dismissal="back"
          fallbackHref={fallbackHref}
          unsavedInput={hasTypedWord && 'text'}
        />
      }
      footer={
        <Button
          label={alignment === 'manual' ? 'Place markers' : 'Continue'}
          disabled={!alignment}
          isLoading={isBusy}
          onPress={submitChoice}
        />
      }>
      <SegmentedControl
        label="Subject"
        options={SUBJECT_OPTIONS}
        value={subject.subjectType}
        onChange={draft.setSubjectType}
      />
      {search.error ? (
        <Banner
          tone="error"
          message={describeError(search.error)}
          action={{ label: 'Retry', onPress: search.retrySearch }}
        />
      ) : null}
      {isText && <WordField draft={draft} onSubmit={submitChoice} />}
      <CandidatePhoto assetId={assetIds[photoIndex]} draft={draft} />
      {assetIds.length > 1 && (
        <PhotoStepper index={photoIndex} count={assetIds.length} onChange={draft.openPhoto} />
      )}
      {!isText && !search.error && (
        <View aria-live="polite">
          <ThemedText variant="title3" align="center">
            {prompt.title}
          </ThemedText>
          <ThemedText variant="subheadline" color="textSecondary" align="center">
            {prompt.message}
          </ThemedText>
        </View>
      )}
    </Screen>
  );
}
