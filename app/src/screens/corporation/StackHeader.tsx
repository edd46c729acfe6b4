import type { ComponentProps, ReactElement } from "react";
import { HeaderWithBanner } from "../../components/banners";
import { useGoBack } from "../../hooks/useGoBack";

/** The header of a stack screen, with a back arrow. */
export function StackHeader(props: Omit<ComponentProps<typeof HeaderWithBanner>, "onBack">): ReactElement {
  const goBack = useGoBack();
  return <HeaderWithBanner {...props} onBack={goBack} />;
}
