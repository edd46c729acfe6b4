import { type LoginInput, loginSchema } from "@jalon/contract";
import { useLinkTo } from "@react-navigation/native";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, type TextInput, View } from "react-native";
import { Button, Notice, TextLink } from "../../components/common";
import { useField, useSchemaForm } from "../../components/forms";
import { SPACING } from "../../constants/theme";
import { usePlatformServices } from "../../hooks/usePlatformServices";
import { useRequest } from "../../hooks/useRequest";
import { useAppSelector } from "../../hooks/useStore";
import { hasStatus } from "../../services/apiError";
import { openUrl } from "../../services/openUrl";
import { EmailField, PasswordField } from "./CredentialFields";
import { RequestErrorNotice } from "./RequestErrorNotice";
import { SignedOutScreen } from "./SignedOutScreen";

interface CredentialsStepProps {
  onSubmit: (credentials: LoginInput) => Promise<void>;
}

export function CredentialsStep({ onSubmit }: CredentialsStepProps): ReactElement {
  const { t } = useTranslation();
  const { serverUrl } = usePlatformServices();
  const linkTo = useLinkTo();
  const hasSessionExpired = useAppSelector((state) => state.session.hasExpired);
  const passwordRef = useRef<TextInput>(null);
  const { control, handleSubmit } = useSchemaForm(loginSchema, { email: "", password: "" });
  const emailField = useField(control, "email");
  const passwordField = useField(control, "password");
  const login = useRequest(onSubmit);
  const submitForm = (): void => void handleSubmit((credentials) => login.send(credentials))();

  const openWebsitePage = (path: string): void => {
    if (Platform.OS === "web") linkTo(path);
    else void openUrl(serverUrl + path);
  };

  return (
    <SignedOutScreen title={t("signIn.title")}>
      {hasSessionExpired && <Notice role="status" icon="time-outline" message={t("errors.sessionExpired")} />}
      <EmailField
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...emailField}
      />
      <View>
        <PasswordField ref={passwordRef} onSubmitEditing={submitForm} {...passwordField} />
        <TextLink
          label={t("signIn.forgotPassword")}
          onPress={() => openWebsitePage("/forgot-password")}
          style={styles.resetLink}
        />
      </View>
      {hasStatus(login.error, 401) ? (
        <Notice role="alert" tone="danger" icon="alert-circle-outline" message={t("signIn.incorrect")} />
      ) : (
        <RequestErrorNotice error={login.error} onRetry={submitForm} />
      )}
      <View style={styles.buttons}>
        <Button label={t("signIn.submit")} isBusy={login.isPending} onPress={submitForm} />
        <Button
          label={t("signIn.createAccount")}
          variant="tinted"
          onPress={() => openWebsitePage("/sign-up")}
        />
      </View>
    </SignedOutScreen>
  );
}

const styles = StyleSheet.create({
  resetLink: { alignSelf: "flex-end", marginBottom: -SPACING.sm },
  buttons: { gap: SPACING.sm },
});
