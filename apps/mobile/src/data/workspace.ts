import { QueryClient, useQuery, type QueryKey } from '@tanstack/react-query';
import { create } from 'zustand';
import { openDatabase, rebuildDatabase } from '@/device/database';
import { newId } from '@/device/ids';
import { closingOnFailure, type OpenedDatabase } from '@/device/sqlite-connection';
import { currentAccess } from './billing/subscription';
import { openStore, type Store } from './store';

interface Workspace {
  store?: Store;
  preview?: OpenedDatabase['preview'];
  /** How often an import has replaced the records since launch. */
  imports: number;
}

export const useWorkspace = create<Workspace>(() => ({ imports: 0 }));

export const queryClient = new QueryClient({
  defaultOptions: {
    // Only a write makes a query stale, and what no screen shows is not kept in memory.
    queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
  },
});

const ENVIRONMENT = { access: currentAccess, clock: () => new Date(), newId };

export async function openWorkspace(): Promise<void> {
  const { connection, preview } = await openDatabase();
  const store = await closingOnFailure(connection, () => openStore(connection, ENVIRONMENT));
  useWorkspace.setState({ store, preview });
}

/** Puts a new store in place of one that cannot be opened. It is empty unless `fill` is given. */
export function rebuildWorkspace(fill?: (store: Store) => Promise<void>): Promise<void> {
  return rebuildDatabase(async (connection) => {
    const store = await openStore(connection, ENVIRONMENT);
    await fill?.(store);
  });
}

/** After an import: nothing that was read or opened before it may stay on show. */
export async function startAfresh(): Promise<void> {
  await queryClient.invalidateQueries();
  useWorkspace.setState(({ imports }) => ({ imports: imports + 1 }));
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
