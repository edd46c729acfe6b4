import { DISCLAIMER } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Card, Disc, Header, Screen } from "../../components/common";
import { useGoBack } from "../../hooks/useGoBack";
import { useLanguage } from "../../hooks/useLanguage";

export function DisclaimerScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const goBack = useGoBack();
  return (
    <Screen header={<Header title={t("disclaimer.title")} onBack={goBack} />}>
      <Card>
        <Disc icon="information-circle-outline" />
        <AppText variant="heading" headingLevel={2}>
          {DISCLAIMER.line[language]}
        </AppText>
        {DISCLAIMER.paragraphs[language].map((paragraph) => (
          <AppText key={paragraph} selectable>
            {paragraph}
          </AppText>
        ))}
      </Card>
      <Button label={t("kit.close")} variant="tinted" onPress={goBack} />
    </Screen>
  );
}
