import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Pill } from '@/components/pill';
import { TextField } from '@/components/text-field';
import { ThemedText } from '@/components/themed-text';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { MAX_SUBJECT_TEXT_LENGTH } from '@/core/project/schema';

import { getCandidateLabel, TEXT_WARNINGS } from './subject-texts';
import type { SubjectDraft } from './use-subject-draft';

const LENGTH_ERROR = `Use ${MAX_SUBJECT_TEXT_LENGTH} characters or fewer.`;

interface WordFieldProps {
  readonly draft: SubjectDraft;
  onSubmit(): void;
}

function getSuggestionCaption({ search, candidates }: SubjectDraft): string {
  if (search.isSearching) return 'Reading this photo…';
  return candidates.length > 0 ? 'In this photo' : 'No words found in this photo.';
}

export function WordField({ draft, onSubmit }: WordFieldProps): ReactElement {
  const warning = TEXT_WARNINGS[draft.textStatus];
  return (
    <View style={styles.container}>
      <TextField
        label="Word or brand name"
        placeholder="For example, Cafe"
        value={draft.typedText}
        error={draft.textStatus === 'tooLong' ? LENGTH_ERROR : null}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={draft.setTypedText}
        onSubmitEditing={onSubmit}
      />
      {warning && <Banner tone="warning" message={warning} />}
      {!warning && !draft.search.error && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}>
          <ThemedText variant="footnote" color="textSecondary" aria-live="polite">
            {getSuggestionCaption(draft)}
          </ThemedText>
          {draft.candidates.map((candidate, index) => (
            <Pill
              key={candidate.text}
              label={getCandidateLabel(candidate, index)}
              isSelected={candidate === draft.selectedCandidate}
              onPress={() => draft.selectCandidate(candidate)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  suggestions: { minHeight: MIN_TARGET_SIZE, alignItems: 'center', gap: SPACING.sm },
});
