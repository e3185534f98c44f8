import { listLatestResults } from '@/data/score-history';
import { useStoreQuery } from '@/data/workspace';

export function useLatestResults(patientId: string) {
  return useStoreQuery(['latest-results', patientId], (store) => listLatestResults(store, patientId));
}
