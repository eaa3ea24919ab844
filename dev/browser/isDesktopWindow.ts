import { Platform } from 'react-native';

/** True in a top-level browser window that is larger than a phone in either orientation. */
export function isDesktopWindow(): boolean {
  return (
    Platform.OS === 'web' &&
    window.self === window.top &&
    window.matchMedia('(min-width: 760px) and (min-height: 480px)').matches
  );
}
