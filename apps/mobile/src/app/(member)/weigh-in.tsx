export { WeighInScreen as default } from '@/features/record/weigh-in-screen';
