import { type LoginInput, loginSchema } from "@jalon/contract";
import { useLinkTo } from "@react-navigation/native";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, type TextInput, View } from "react-native";
import { AppText, Button, Notice, Screen, TextLink } from "../../components/common";
import { TextField, useField, useSchemaForm } from "../../components/forms";
import { SPACING } from "../../constants/theme";
import { usePlatformServices } from "../../hooks/usePlatformServices";
import { useRequest } from "../../hooks/useRequest";
import { useAppSelector } from "../../hooks/useStore";
import { hasStatus } from "../../services/apiError";
import { openUrl } from "../../services/openUrl";
import { BrandHeader } from "./BrandHeader";
import { RequestErrorNotice } from "./RequestErrorNotice";
import { SignedOutFooter } from "./SignedOutFooter";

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
    <Screen width="narrow" contentStyle={styles.content}>
      <BrandHeader />
      <AppText variant="title" headingLevel={1}>
        {t("signIn.title")}
      </AppText>
      {hasSessionExpired && <Notice role="status" icon="time-outline" message={t("errors.sessionExpired")} />}
      <TextField
        label={t("signIn.email")}
        icon="mail-outline"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
        {...emailField}
      />
      <View>
        <TextField
          ref={passwordRef}
          label={t("signIn.password")}
          icon="lock-closed-outline"
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={submitForm}
          {...passwordField}
        />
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
      <SignedOutFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingHorizontal: SPACING.lg },
  resetLink: { alignSelf: "flex-end", marginBottom: -SPACING.sm },
  buttons: { gap: SPACING.sm },
});
