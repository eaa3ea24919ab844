export function BrowserDatePicker(): null {
  return null;
}
