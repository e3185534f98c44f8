import { freePatientId, getPatient } from '@/data/patients';
import { useStoreQuery } from '@/data/workspace';

/** Its data is null for no id, and for a patient who has been deleted. */
export function usePatient(id: string | undefined) {
  return useStoreQuery(['patient', id], async (store) => (id ? getPatient(store, id) : null));
}

/** Its data is null while there is no patient at all. */
export function useFreePatientId() {
  return useStoreQuery(['free-patient'], (store) => store.read(freePatientId));
}
