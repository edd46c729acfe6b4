import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Icon, Row, TextLink } from "../../components/common";
import { SPACING } from "../../constants/theme";

interface AnswerFootnoteProps {
  isAnswered: boolean;
  defaultAnswer: string;
  onClear: () => void;
}

/** States the default of an unanswered question, or offers to make it unanswered again. */
export function AnswerFootnote({ isAnswered, defaultAnswer, onClear }: AnswerFootnoteProps): ReactElement {
  const { t } = useTranslation();
  if (isAnswered) return <TextLink label={t("profile.clearAnswer")} onPress={onClear} />;
  return (
    <Row gap={SPACING.xs}>
      <Icon name="information-circle-outline" size={16} />
      <AppText variant="caption" tone="neutral">
        {t("profile.defaultAnswer", { answer: defaultAnswer })}
      </AppText>
    </Row>
  );
}
