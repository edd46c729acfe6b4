import type { CorporationCalendar } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Disclosure, DividedList, Stack } from "../../components/common";
import { SPACING } from "../../constants/theme";
import type { ObligationWithRule } from "../../utils/obligationWithRule";
import { MarkDoneDialog } from "../obligation/MarkDoneDialog";
import { AnswerButton } from "./AnswerButton";
import { ObligationListRow } from "./ObligationListRow";
import { useBatchAnswer } from "./useBatchAnswer";

interface UnconfirmedQuestionProps {
  calendar: CorporationCalendar;
  obligations: ObligationWithRule[];
}

/** "Were these filed?" */
export function UnconfirmedQuestion({ calendar, obligations }: UnconfirmedQuestionProps): ReactElement {
  const { t } = useTranslation();
  const { sendAnswer, isDisabled } = useBatchAnswer(calendar.corporation.id);
  const [selectedMeeting, setSelectedMeeting] = useState<ObligationWithRule | null>(null);
  const filings = obligations.filter(({ rule }) => rule.kind !== "meeting");

  const renderRow = (obligation: ObligationWithRule): ReactElement => {
    const isMeeting = obligation.rule.kind === "meeting";
    return (
      <ObligationListRow key={obligation.id} obligation={obligation}>
        <AnswerButton
          label={t(isMeeting ? "horizon.unconfirmed.held" : "horizon.unconfirmed.filed")}
          tone="success"
          disabled={isDisabled}
          onPress={() => (isMeeting ? setSelectedMeeting(obligation) : sendAnswer("filed", [obligation]))}
        />
        <AnswerButton
          label={t(isMeeting ? "horizon.unconfirmed.notHeld" : "horizon.unconfirmed.notFiled")}
          tone="danger"
          disabled={isDisabled}
          onPress={() => sendAnswer("not_filed", [obligation])}
        />
        <AnswerButton
          label={t("kit.status.not_required")}
          tone="neutral"
          disabled={isDisabled}
          onPress={() => sendAnswer("not_required", [obligation])}
        />
      </ObligationListRow>
    );
  };

  return (
    <Disclosure
      icon="help-circle-outline"
      tone="warning"
      title={t("upcoming.unconfirmed.title")}
      count={obligations.length}
    >
      <Stack testID="unconfirmed-list" gap={SPACING.sm}>
        <AppText variant="small" tone="neutral">
          {t("horizon.unconfirmed.message")}
        </AppText>
        {filings.length > 1 && (
          <Button
            label={t("horizon.unconfirmed.allFiled")}
            icon="checkmark-done"
            tone="success"
            size="small"
            disabled={isDisabled}
            onPress={() => sendAnswer("filed", filings)}
          />
        )}

        <DividedList>{obligations.map(renderRow)}</DividedList>
      </Stack>
      {selectedMeeting && (
        <MarkDoneDialog
          obligation={selectedMeeting}
          yearEnds={calendar.yearEnds}
          onClose={() => setSelectedMeeting(null)}
        />
      )}
    </Disclosure>
  );
}
