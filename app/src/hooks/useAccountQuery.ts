import { useCallback, useRef, useState } from "react";
import { type Resource, useResource } from "./useResource";
import { useAppSelector } from "./useStore";

type FetchData<Data> = () => Promise<Data>;

/**
 * Returns account-wide data that is not cached, and fetches it again after each sync or write that changes
 * a calendar. `fetchData` must be memoized; null disables the query.
 */
export function useAccountQuery<Data>(fetchData: FetchData<Data> | null): Resource<Data> {
  const calendars = useAppSelector((state) => state.cache.calendars);
  const [result, setResult] = useState<{ fetchData: FetchData<Data>; data: Data } | null>(null);
  const latestRequestId = useRef(0);

  const loadData = useCallback(async () => {
    if (fetchData === null) return;
    const requestId = ++latestRequestId.current;
    const data = await fetchData();
    if (requestId === latestRequestId.current) setResult({ fetchData, data });
  }, [fetchData]);

  return useResource({
    data: result?.fetchData === fetchData ? result.data : null,
    shouldLoad: fetchData !== null,
    reloadKey: calendars,
    loadData,
  });
}
