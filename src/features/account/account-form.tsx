import type { ReactElement, ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ThemedText } from '@/components/themed-text';
import { SPACING } from '@/constants/theme';
import { getErrorCode } from '@/core/errors';
import { useAsyncPress } from '@/hooks/use-async-press';
import { isTransientError, useRequest } from '@/hooks/use-request';
import { describeError } from '@/utils/describe-error';

import { FormField } from './form-field';
import { type FieldName, FIELDS, type FormValues } from './form-fields';

export interface FormStep {
  readonly title: string;
  readonly message: string;
  readonly fieldNames: readonly FieldName[];
  readonly submitLabel: string;
  /** Called when every field of `fieldNames` is valid. */
  onSubmit(): Promise<unknown>;
}

interface AccountFormProps extends FormStep {
  /** Shared by all steps, so that typed text survives a change of step. */
  readonly form: UseFormReturn<FormValues>;
  /** Rendered below the submit button. */
  readonly children: ReactNode;
}

export function AccountForm({
  form,
  title,
  message,
  fieldNames,
  submitLabel,
  children,
  onSubmit,
}: AccountFormProps): ReactElement {
  const { error, runRequest, clearError } = useRequest(() => form.handleSubmit(onSubmit)());
  const { isBusy, handlePress: submitForm } = useAsyncPress(runRequest);
  const refusedName = fieldNames.find((name) =>
    FIELDS[name].errorCodes.includes(getErrorCode(error)),
  );

  return (
    <View style={styles.form}>
      <View style={styles.introduction}>
        <ThemedText role="heading" variant="title1">
          {title}
        </ThemedText>
        <ThemedText variant="subheadline" color="textSecondary">
          {message}
        </ThemedText>
      </View>
      {fieldNames.map((name, index) => {
        const nextName = fieldNames[index + 1];
        return (
          <FormField
            key={name}
            control={form.control}
            name={name}
            refusalMessage={name === refusedName ? describeError(error) : null}
            isLast={!nextName}
            onEdit={() => {
              clearError();
              form.clearErrors(name);
            }}
            onSubmitEditing={nextName ? () => form.setFocus(nextName) : submitForm}
          />
        );
      })}
      {error !== null && !refusedName && <Banner tone="error" message={describeError(error)} />}
      <Button
        label={isTransientError(error) ? 'Retry' : submitLabel}
        isLoading={isBusy}
        onPress={submitForm}
        style={styles.submitButton}
      />
      <View style={styles.alternatives}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  introduction: { gap: SPACING.sm, marginBottom: SPACING.sm },
  submitButton: { marginTop: SPACING.sm },
  alternatives: { gap: SPACING.xs, marginTop: -SPACING.sm },
});
