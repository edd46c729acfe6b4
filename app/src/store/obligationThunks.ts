import type {
  Obligation,
  ObligationBatch,
  ObligationBatchResponse,
  ObligationResponse,
  ObligationUpdate,
} from "@jalon/contract";
import { obligationService } from "../services/obligationService";
import { writeAndReload, writeAndSync } from "./syncThunks";
import type { AppThunk } from "./thunk";

export function updateObligation(
  { id, corporationId }: Pick<Obligation, "id" | "corporationId">,
  update: ObligationUpdate,
): AppThunk<ObligationResponse> {
  return writeAndReload(corporationId, () => obligationService.updateObligation(id, update));
}

/** Applies a `batch` whose rows all belong to `corporationId`. */
export function applyCorporationBatch(
  corporationId: string,
  batch: ObligationBatch,
): AppThunk<ObligationBatchResponse> {
  return writeAndReload(corporationId, () => obligationService.applyBatch(batch));
}

/** Applies a `batch` that spans corporations, then syncs the account. */
export function applyAccountBatch(batch: ObligationBatch): AppThunk<ObligationBatchResponse> {
  return writeAndSync(() => obligationService.applyBatch(batch));
}
