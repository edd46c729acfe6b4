import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Disclosure, DividedList, Row, Stack } from "../../components/common";
import { SPACING } from "../../constants/theme";
import type { ObligationWithRule } from "../../utils/obligationWithRule";
import { AnswerButton } from "./AnswerButton";
import { ObligationListRow } from "./ObligationListRow";
import { useBatchAnswer } from "./useBatchAnswer";

interface OrphanQuestionProps {
  corporationId: string;
  obligations: ObligationWithRule[];
}

/** Asks whether rows that the profile no longer derives are still owed. */
export function OrphanQuestion({ corporationId, obligations }: OrphanQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { sendAnswer, isDisabled } = useBatchAnswer(corporationId);

  const renderAnswers = (targets: ObligationWithRule[]): ReactElement => (
    <>
      <AnswerButton
        label={t("horizon.orphans.stillOwed", { count: targets.length })}
        tone="brand"
        disabled={isDisabled}
        onPress={() => sendAnswer("still_owed", targets)}
      />
      <AnswerButton
        label={t("horizon.orphans.remove", { count: targets.length })}
        tone="danger"
        disabled={isDisabled}
        onPress={() => sendAnswer("remove", targets)}
      />
    </>
  );

  return (
    <Disclosure
      icon="swap-horizontal-outline"
      tone="warning"
      title={t("horizon.orphans.title")}
      count={obligations.length}
    >
      <Stack testID="orphan-list" gap={SPACING.sm}>
        <AppText variant="small" tone="neutral">
          {t("horizon.orphans.message")}
        </AppText>
        {obligations.length > 1 && <Row isWrapping>{renderAnswers(obligations)}</Row>}
        <DividedList>
          {obligations.map((obligation) => (
            <ObligationListRow key={obligation.id} obligation={obligation}>
              {renderAnswers([obligation])}
            </ObligationListRow>
          ))}
        </DividedList>
      </Stack>
    </Disclosure>
  );
}
