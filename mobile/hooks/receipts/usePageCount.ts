import { useQuery } from '@tanstack/react-query';
import { fetchReading } from '@/services/receipts/readings';

/** One until the server has said otherwise. */
export function usePageCount(fileId: string, enabled: boolean): number {
  const { data } = useQuery({
    queryKey: ['reading', fileId],
    queryFn: ({ signal }) => fetchReading(fileId, signal),
    enabled,
  });
  return data?.pages ?? 1;
}
