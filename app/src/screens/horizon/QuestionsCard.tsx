import type { Prompt } from "@jalon/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Card, Disclosure, DisclosureButton, DividedList } from "../../components/common";
import { useIsOnline } from "../../hooks/useAccount";
import { createStyleHook } from "../../hooks/useTheme";
import { describePrompt } from "../../utils/deadlineText";
import type { HorizonData } from "./horizonData";
import { OrphanQuestion } from "./OrphanQuestion";
import { UnconfirmedQuestion } from "./UnconfirmedQuestion";

/** More prompts than this would push the chart off the first screen. */
const MAX_EXPANDED_PROMPT_COUNT = 2;

/** What the calendar needs from the user, at one line per kind of question. */
export function QuestionsCard({ calendar, obligations, unconfirmed }: HorizonData): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id, prompts } = calendar.corporation;
  const orphans = obligations.filter(
    ({ orphanState, status }) => orphanState === "unanswered" && status !== "done",
  );
  if (prompts.length + unconfirmed.length + orphans.length === 0) return null;

  const openPromptForm = (prompt: Prompt): void => {
    if (prompt.kind === "last_meeting") navigation.navigate("EventNew", { id, type: "annual_meeting" });
    else navigation.navigate("CorporationEdit", { id, section: "location" });
  };

  const promptButtons = prompts.map((prompt) => {
    const title = describePrompt(t, prompt);
    return (
      <DisclosureButton
        key={title}
        icon="create-outline"
        tone="warning"
        title={title}
        disabled={!isOnline}
        onPress={() => openPromptForm(prompt)}
      />
    );
  });

  return (
    <Card style={styles.card}>
      <DividedList>
        {prompts.length > MAX_EXPANDED_PROMPT_COUNT ? (
          <Disclosure
            icon="alert-circle-outline"
            tone="warning"
            title={t("horizon.missingFacts")}
            count={prompts.length}
          >
            {promptButtons}
          </Disclosure>
        ) : (
          promptButtons
        )}
        {unconfirmed.length > 0 && <UnconfirmedQuestion calendar={calendar} obligations={unconfirmed} />}
        {orphans.length > 0 && <OrphanQuestion corporationId={id} obligations={orphans} />}
      </DividedList>
    </Card>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  card: {
    paddingVertical: 0,
    paddingHorizontal: 12,
    borderLeftWidth: 4,
    borderLeftColor: tones.warning.main,
  },
}));
