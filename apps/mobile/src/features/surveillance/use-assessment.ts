import { useLocalSearchParams } from 'expo-router';
import { getAssessment } from '@/data/assessments';
import { useStoreQuery } from '@/data/workspace';
import { RECALL_KEY } from './reminder-sync';

/** The assessment that the route names. */
export function useAssessment() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useStoreQuery([RECALL_KEY, 'assessment', id], (store) => getAssessment(store, id));
}
