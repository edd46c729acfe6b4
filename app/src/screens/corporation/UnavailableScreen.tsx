import type { ReactElement } from "react";
import { Screen, UnavailableState } from "../../components/common";
import type { UnavailableStatus } from "../../hooks/useResource";
import { StackHeader } from "./StackHeader";

interface UnavailableScreenProps {
  title: string;
  status: UnavailableStatus;
  refresh: () => Promise<void>;
}

/** A stack screen whose data is loading, missing or unreachable. */
export function UnavailableScreen({ title, status, refresh }: UnavailableScreenProps): ReactElement {
  return (
    <Screen header={<StackHeader title={title} />}>
      <UnavailableState status={status} onRetry={refresh} />
    </Screen>
  );
}
