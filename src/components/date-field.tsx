import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { parseCaptureDay } from '@/core/project/capture-date';
import { useTheme } from '@/hooks/use-theme';
import { formatDate } from '@/utils/format';

import type { DateFieldProps } from './date-field-props';
import { Pill } from './pill';

export function DateField({ label, value, onChange }: DateFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const pickerProps = {
    mode: 'date',
    value: parseCaptureDay(value),
    onValueChange: (_event: unknown, date: Date) => onChange(format(date, 'yyyy-MM-dd')),
  } as const;
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={colors.accent}
        themeVariant={scheme}
      />
    );
  }
  const dateText = formatDate(pickerProps.value);
  return (
    <Pill
      icon="calendar"
      label={dateText}
      accessibilityLabel={`${label}, ${dateText}`}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    />
  );
}
