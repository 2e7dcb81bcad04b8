import { type ReactElement, useState } from 'react';
import { type Control, Controller } from 'react-hook-form';

import { IconButton } from '@/components/icon-button';
import { TextField } from '@/components/text-field';

import { type FieldName, FIELDS, type FormValues } from './form-fields';

interface FormFieldProps {
  readonly control: Control<FormValues>;
  readonly name: FieldName;
  readonly refusalMessage: string | null;
  readonly isLast: boolean;
  onEdit(): void;
  onSubmitEditing(): void;
}

export function FormField({
  control,
  name,
  refusalMessage,
  isLast,
  onEdit,
  onSubmitEditing,
}: FormFieldProps): ReactElement {
  const { schema, invalidMessage, inputProps } = FIELDS[name];
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = inputProps.secureTextEntry;

  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate: (text) => schema.safeParse(text).success || invalidMessage }}
      render={({ field, fieldState }) => (
        <TextField
          {...inputProps}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message ?? refusalMessage}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint={isLast ? 'go' : 'next'}
          submitBehavior="submit"
          onChangeText={(text) => {
            field.onChange(text);
            onEdit();
          }}
          onSubmitEditing={onSubmitEditing}
          accessory={
            isPassword && (
              <IconButton
                icon={isRevealed ? 'eyeOff' : 'eye'}
                label={isRevealed ? 'Hide password' : 'Show password'}
                color="textSecondary"
                onPress={() => setIsRevealed(!isRevealed)}
              />
            )
          }
        />
      )}
    />
  );
}
