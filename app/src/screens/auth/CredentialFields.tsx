import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "../../components/forms";

type CredentialFieldProps = Omit<ComponentProps<typeof TextField>, "label"> & { label?: string };

export function EmailField(props: CredentialFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("signIn.email")}
      icon="mail-outline"
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props: CredentialFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("signIn.password")}
      icon="lock-closed-outline"
      isPassword
      autoComplete="current-password"
      enterKeyHint="go"
      {...props}
    />
  );
}

export function NewPasswordField(props: CredentialFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      label={t("account.password.new")}
      hint={t("account.password.rule")}
      autoComplete="new-password"
      {...props}
    />
  );
}
