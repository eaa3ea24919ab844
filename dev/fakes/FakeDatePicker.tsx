import type { ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/DatePicker';

/** A test picks a date by setting the text of the field labeled "Picked date". */
export function FakeDatePicker({ initialDate, onClose }: DatePickerProps): ReactNode {
  return <TextInput aria-label="Picked date" defaultValue={initialDate} onChangeText={onClose} />;
}
