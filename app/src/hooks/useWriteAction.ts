import { showToast } from "../components/common";
import { useIsOnline } from "./useAccount";
import { useDescribeError } from "./useDescribeError";
import { useRequest } from "./useRequest";

export interface WriteAction {
  /** Runs `write` unless another is in flight. Never rejects. */
  runWrite: (write: () => Promise<void>) => Promise<void>;
  isBusy: boolean;
  /** Offline or busy. */
  isDisabled: boolean;
  /** The last failure, when `errorDisplay` is "inline". */
  error: string | undefined;
}

/** Runs one write at a time and reports its failure. A dialog needs `errorDisplay` "inline", since it covers toasts. */
export function useWriteAction(errorDisplay: "toast" | "inline" = "toast"): WriteAction {
  const isOnline = useIsOnline();
  const describeError = useDescribeError();
  const { send, isPending, error } = useRequest(async (write: () => Promise<void>) => {
    try {
      await write();
    } catch (failure) {
      if (errorDisplay === "inline") throw failure;
      showToast({ tone: "danger", message: describeError(failure) });
    }
  });
  return {
    runWrite: send,
    isBusy: isPending,
    isDisabled: isPending || !isOnline,
    error: error === null ? undefined : describeError(error),
  };
}
