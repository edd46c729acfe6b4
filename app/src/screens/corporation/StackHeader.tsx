import type { ComponentProps, ReactElement } from "react";
import { OfflineBanner } from "../../components/banners";
import { Header } from "../../components/common";
import { useGoBack } from "../../hooks/useGoBack";

/** A `Header` with a back arrow, over the offline banner, which stays in view to explain disabled buttons. */
export function StackHeader(props: Omit<ComponentProps<typeof Header>, "onBack">): ReactElement {
  const goBack = useGoBack();
  return (
    <>
      <Header {...props} onBack={goBack} />
      <OfflineBanner />
    </>
  );
}
