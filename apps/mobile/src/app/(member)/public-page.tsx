export { PublicPageScreen as default } from '@/features/public-page/public-page-screen';
