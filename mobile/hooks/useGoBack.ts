import { useRouter, type Href } from 'expo-router';

/** After a link or a reload there may be no screen behind this one; `parent` is where back leads then. */
export function useGoBack(parent: Href = '/'): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(parent));
}
