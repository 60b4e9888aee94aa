import { useRoute } from 'expo-router/react-navigation';

/** The route's parameters as they were given. `useLocalSearchParams` would decode them twice. */
export const useSubject = <Subject extends object>(): Subject =>
  (useRoute().params ?? {}) as Subject;
