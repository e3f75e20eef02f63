export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';
export { RootLayout as default } from '@/components/app/RootLayout';

/** Puts Projects under a screen that a link opens. */
export const unstable_settings = { anchor: 'index' };
