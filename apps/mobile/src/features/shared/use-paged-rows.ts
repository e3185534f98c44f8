import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { PAGE_SIZE } from '@/data/paging';
import type { Store } from '@/data/store';
import { currentStore } from '@/data/workspace';

/** Reads a list a page at a time, as it is scrolled. `rows` is undefined until the first page is there. */
export function usePagedRows<Row>(
  queryKey: QueryKey,
  readPage: (store: Store, offset: number) => Promise<Row[]>,
  { keepPrevious = false } = {},
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(currentStore(), pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined),
    placeholderData: (previous) => (keepPrevious ? previous : undefined),
  });
  const rows = useMemo(() => query.data?.pages.flat(), [query.data]);
  const listProps = {
    data: rows,
    // A refresh after a write must finish, or the pages already read would stay stale.
    onEndReached: () => void query.fetchNextPage({ cancelRefetch: false }),
    onEndReachedThreshold: 1,
    // A new record belongs at the top, in view.
    maintainVisibleContentPosition: { disabled: true },
  };
  return { query, rows, listProps };
}
