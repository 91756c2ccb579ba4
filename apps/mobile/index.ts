import '@/features/uploads/background-round';
import 'expo-router/entry';
