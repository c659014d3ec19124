export { RootLayout as default } from '@/features/navigation/RootLayout';
export { CrashScreen as ErrorBoundary } from '@/features/navigation/FailureScreens';

// A deep link opens above the tabs, so that back leads into the app.
export const unstable_settings = { anchor: '(tabs)' };
