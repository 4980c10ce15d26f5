import { RootLayout } from '@/screens/root/RootLayout';

export { ErrorScreen as ErrorBoundary } from '@/screens/root/ErrorScreen';

export const unstable_settings = { anchor: 'index' };

export default RootLayout;
