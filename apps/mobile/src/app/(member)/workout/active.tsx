export { ActiveWorkoutScreen as default } from '@/features/workout/active/active-screen';
