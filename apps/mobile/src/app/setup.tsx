export { SetupScreen as default } from '@/features/account/profile/setup-screen';
