/** Pickers work in UTC, so that the device's timezone and its clock changes cannot shift a value. */
export const PICKER_TIMEZONE = 'UTC';

export function toPickerDate(clockTime: string): Date {
  return new Date(`2000-01-01T${clockTime}:00Z`);
}

export function toClockTime(pickerDate: Date): string {
  return pickerDate.toISOString().slice(11, 16);
}
