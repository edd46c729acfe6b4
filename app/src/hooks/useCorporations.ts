import type { Corporation } from "@jalon/contract";
import { useCallback } from "react";
import { syncAccount } from "../store";
import { selectCorporations } from "../store/selectors";
import { type Resource, useResource } from "./useResource";
import { useAppDispatch, useAppSelector } from "./useStore";

/** Returns the account's corporations, unordered. `useAutoSync` keeps them current. */
export function useCorporations(): Resource<Corporation[]> {
  const dispatch = useAppDispatch();
  const data = useAppSelector(selectCorporations);
  const loadData = useCallback(() => dispatch(syncAccount()), [dispatch]);
  return useResource({ data, shouldLoad: false, loadData });
}
