import { useRouter } from 'expo-router';

/** Returns a function that leaves the screen. A screen opened by a link can have no history to return to. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace('/'));
}
