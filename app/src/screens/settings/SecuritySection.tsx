import type { User } from "@jalon/contract";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SettingsGroup, SettingsRow } from "../../components/common";
import { useIsOnline } from "../../hooks/useAccount";

export function SecuritySection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <SettingsGroup title={t("account.security")}>
      <SettingsRow
        icon="shield-checkmark-outline"
        label={t("secondFactor.title")}
        hint={
          user.mfaMethod
            ? `${t("secondFactor.on")} · ${t(`secondFactor.methods.${user.mfaMethod}`)}`
            : t("secondFactor.off")
        }
        disabled={!isOnline}
        onPress={() => navigation.navigate("SecondFactor")}
      />
      <SettingsRow
        icon="lock-closed-outline"
        label={t("account.password.title")}
        hint={t("account.password.hint")}
        disabled={!isOnline}
        onPress={() => navigation.navigate("ChangePassword")}
      />
    </SettingsGroup>
  );
}
