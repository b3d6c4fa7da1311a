import { useNavigation } from '@react-navigation/native';
import { homeLink, type Link } from '@/services/links';
import { useRouter } from './useRouter';

/** After a link or a reload there may be no screen behind this one; `parent` is where back leads then. */
export function useGoBack(parent: Link = homeLink): () => void {
  const navigation = useNavigation();
  const router = useRouter();
  return () => (navigation.canGoBack() ? navigation.goBack() : router.replace(parent));
}
