import type { ComponentType } from 'react';

/** Dates are local calendar dates, as YYYY-MM-DD. */
export type DatePickerProps = {
  initialDate: string;
  /** Receives the chosen date, or null if the user cancelled. */
  onClose(date: string | null): void;
};

/** A modal calendar that is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
