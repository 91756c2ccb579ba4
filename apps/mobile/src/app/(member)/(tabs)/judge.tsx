export { QueueScreen as default } from '@/features/judging/queue/queue-screen';
