export { PastWorkoutScreen as default } from '@/features/history/past-workout-screen';
