import { DISCLAIMER } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Card } from "../../components/common";
import { useLanguage } from "../../hooks/useLanguage";

export function DisclaimerSection(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Card title={t("disclaimer.title")}>
      {DISCLAIMER.paragraphs[language].map((paragraph) => (
        <AppText key={paragraph} variant="small" tone="neutral">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}
