export { CrashScreen as ErrorBoundary } from '@/screens/CrashScreen';
export { RootLayout as default } from '@/screens/RootLayout';

// A deep link opens above the tabs, so Back always has a destination.
export const unstable_settings = { anchor: '(tabs)' };
