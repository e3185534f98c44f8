import { QueryClient, useQuery, type QueryKey } from '@tanstack/react-query';
import { create } from 'zustand';
import { openDatabase } from '@/device/database';
import { newId } from '@/device/ids';
import type { OpenedDatabase } from '@/device/sqlite-connection';
import { currentAccess } from './billing/subscription';
import { openStore, type Store } from './store';

export const useWorkspace = create<{ store?: Store; preview?: OpenedDatabase['preview'] }>(() => ({}));

export const queryClient = new QueryClient({
  defaultOptions: {
    // Only a write makes a query stale, and what no screen shows is not kept in memory.
    queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
  },
});

export async function openWorkspace(): Promise<void> {
  const { connection, preview } = await openDatabase();
  try {
    const store = await openStore(connection, { access: currentAccess, clock: () => new Date(), newId });
    useWorkspace.setState({ store, preview });
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** For code behind the launch screen, where the store is open. */
export function currentStore(): Store {
  const { store } = useWorkspace.getState();
  if (!store) throw new Error('The store is not open');
  return store;
}

/** Reads from the store, and again after every write. `read` returns null, not undefined, for "none". */
export function useStoreQuery<Data>(queryKey: QueryKey, read: (store: Store) => Promise<Data>) {
  return useQuery({ queryKey, queryFn: () => read(currentStore()) });
}
