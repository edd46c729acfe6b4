import { useRef, useState } from "react";

interface RequestState<Args extends unknown[]> {
  /** Never rejects, and does nothing while a previous call is pending. */
  send: (...args: Args) => Promise<void>;
  isPending: boolean;
  /** The rejection of the latest call, or null. */
  error: unknown;
}

/** Tracks the progress and failure of `sendRequest`. */
export function useRequest<Args extends unknown[]>(
  sendRequest: (...args: Args) => Promise<void>,
): RequestState<Args> {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);
  // A double tap can arrive before `isPending` is rendered.
  const isPendingRef = useRef(false);

  const send = async (...args: Args): Promise<void> => {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    await sendRequest(...args).catch(setError);
    isPendingRef.current = false;
    setIsPending(false);
  };

  return { send, isPending, error };
}
