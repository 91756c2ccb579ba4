export { ConsoleScreen as default } from '@/features/judging/console/console-screen';
