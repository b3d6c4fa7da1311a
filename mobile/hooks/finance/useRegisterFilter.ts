import { type RegisterFilter, registerFilterSchema } from '@expense-approval/core/contracts/finance';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useParams } from '@/hooks/navigation/useRouter';
import { useDebounced } from '@/hooks/requests/useDebounced';
import type { ScreenParams } from '@/services/links';

const addressSchema = registerFilterSchema.omit({ batch: true }).strip();
const noFilter = Object.fromEntries(Object.keys(addressSchema.shape).map((name) => [name, undefined]));

/** Browsers limit how often a page may rewrite its address. */
const settlingMs = 350;

/** The register's filter, which the address keeps through a reload, a bookmark or a link to a colleague. */
export function useRegisterFilter(): [RegisterFilter, (filter: RegisterFilter) => void] {
  const navigation = useNavigation<NavigationProp<ScreenParams, 'Finance'>>();
  const params = useParams<'Finance'>();
  const [filter, setFilter] = useState<RegisterFilter>(() => addressSchema.safeParse(params).data ?? {});
  const settled = useDebounced(filter, settlingMs);

  useEffect(
    () => navigation.setParams({ ...noFilter, ...settled, q: settled.q || undefined }),
    [navigation, settled],
  );

  return [filter, setFilter];
}
