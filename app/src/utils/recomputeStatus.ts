import { computeStatus, type IsoDate, type Obligation } from "@jalon/contract";

/** Returns `obligation` with its status on `today`; a cached status is as of its response. */
export function recomputeStatus<Row extends Obligation>(obligation: Row, today: IsoDate): Row {
  const status = computeStatus(obligation, today);
  return status === obligation.status ? obligation : { ...obligation, status };
}
