import { CODE_LENGTH } from "@jalon/contract";
import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Button, Card, Disc, Header, Screen, showToast } from "../../components/common";
import { CodeField } from "../../components/forms";
import { SPACING } from "../../constants/theme";
import { useAndroidBackButton } from "../../hooks/useAndroidBackButton";
import { useRequest } from "../../hooks/useRequest";
import { getFieldErrors, hasStatus } from "../../services/apiError";
import { RequestErrorNotice } from "./RequestErrorNotice";

interface CodeStepProps {
  title: string;
  /** Says where to find the code. */
  instructions: string;
  /** Must reject with status 401, or with an error on the field "code", for a wrong or expired `code`. */
  onSubmit: (code: string) => Promise<void>;
  /** Offers to send a new code. */
  onResend?: () => Promise<void>;
  onBack: () => void;
  /** Further actions, shown last. */
  children?: ReactNode;
}

/** The screen that asks for a 6-digit code. */
export function CodeStep({
  title,
  instructions,
  onSubmit,
  onResend,
  onBack,
  children,
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState("");
  const [problem, setProblem] = useState<"incomplete" | "incorrect" | null>(null);
  useAndroidBackButton(onBack);

  const changeCode = (nextCode: string): void => {
    setCode(nextCode);
    setProblem(null);
  };

  const submission = useRequest(async () => {
    if (code.length < CODE_LENGTH) return setProblem("incomplete");
    try {
      await onSubmit(code);
    } catch (error) {
      if (!hasStatus(error, 401) && !("code" in getFieldErrors(error))) throw error;
      setCode("");
      setProblem("incorrect");
    }
  });

  const resend = useRequest(async () => {
    await onResend?.();
    changeCode("");
    showToast({ message: t("signIn.code.resent") });
  });

  return (
    <Screen width="narrow" header={<Header title={title} width="narrow" onBack={onBack} />}>
      <View style={styles.introduction}>
        <Disc icon="shield-checkmark-outline" size={80} />
        <AppText variant="headline" headingLevel={2} isCentered>
          {t("signIn.code.heading")}
        </AppText>
        <AppText tone="neutral" isCentered>
          {instructions}
        </AppText>
      </View>
      <Card>
        <CodeField
          label={t("signIn.code.label")}
          value={code}
          error={problem === null ? undefined : t(`signIn.code.${problem}`)}
          onChange={changeCode}
          onSubmit={submission.send}
        />
        <RequestErrorNotice error={submission.error} onRetry={submission.send} />
        <Button label={t("signIn.code.verify")} isBusy={submission.isPending} onPress={submission.send} />
      </Card>
      {problem === "incorrect" && !onResend && (
        <AppText variant="caption" tone="neutral" isCentered>
          {t("signIn.code.restart")}
        </AppText>
      )}
      <RequestErrorNotice error={resend.error} onRetry={resend.send} />
      {onResend && (
        <Button
          label={t("signIn.code.resend")}
          variant="bare"
          isBusy={resend.isPending}
          onPress={resend.send}
        />
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.sm },
});
