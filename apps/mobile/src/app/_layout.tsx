import { ScreenError } from '@/features/shell/error-screen';

export { AppError as ErrorBoundary } from '@/features/shell/error-screen';
export { RootLayout as default } from '@/features/shell/root-layout';

export const unstable_settings = { screenErrorBoundary: ScreenError };
