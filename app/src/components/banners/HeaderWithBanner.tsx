import type { ComponentProps, ReactElement } from "react";
import { Header } from "../common";
import { OfflineBanner } from "./OfflineBanner";

/** A `Header` over the offline banner, which stays in view to explain disabled buttons. */
export function HeaderWithBanner(props: ComponentProps<typeof Header>): ReactElement {
  return (
    <>
      <Header {...props} />
      <OfflineBanner />
    </>
  );
}
