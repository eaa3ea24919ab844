export function DeviceDatePicker(): null {
  return null;
}
