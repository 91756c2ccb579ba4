export { JudgeHistoryScreen as default } from '@/features/judging/history/history-screen';
