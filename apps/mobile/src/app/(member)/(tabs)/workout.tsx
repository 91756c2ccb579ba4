export { WorkoutScreen as default } from '@/features/workout/tab/workout-screen';
