export { ConsistencyScreen as default } from '@/features/consistency/consistency-screen';
