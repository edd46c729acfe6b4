import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HeaderWithBanner } from "../../components/banners";
import { Screen } from "../../components/common";
import { useAndroidBackButton } from "../../hooks/useAndroidBackButton";

interface SecondFactorStepProps {
  children: ReactNode;
  footer?: ReactNode;
  /** Called for the header's arrow and for Android's back button. */
  onBack: () => void;
}

/** The layout of each step of the two-step sign-in screen. */
export function SecondFactorStep({ children, footer, onBack }: SecondFactorStepProps): ReactElement {
  const { t } = useTranslation();
  useAndroidBackButton(onBack);
  const header = <HeaderWithBanner title={t("secondFactor.title")} width="narrow" onBack={onBack} />;
  return (
    <Screen width="narrow" header={header} footer={footer}>
      {children}
    </Screen>
  );
}
