import type { AuthenticatorSetup } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, Platform, StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { AppText, Button, Card, showToast } from "../../components/common";
import { CopyableSecret } from "./CopyableSecret";
import { SecondFactorStep } from "./SecondFactorStep";

const QR_CODE_SIZE = 208;

interface AuthenticatorStepProps {
  setup: AuthenticatorSetup;
  onContinue: () => void;
  onBack: () => void;
}

/** Splits `key` into lines of four groups of four characters. */
function formatKey(key: string): string {
  return key.replace(/(.{4})(.{4})(.{4})(.{4})/g, "$1 $2 $3 $4\n").trimEnd();
}

export function AuthenticatorStep({ setup, onContinue, onBack }: AuthenticatorStepProps): ReactElement {
  const { t } = useTranslation();

  const openAuthenticator = (): void => {
    Linking.openURL(setup.uri).catch(() =>
      showToast({ tone: "danger", message: t("secondFactor.authenticator.noApp") }),
    );
  };

  return (
    <SecondFactorStep
      onBack={onBack}
      footer={<Button label={t("secondFactor.continue")} onPress={onContinue} />}
    >
      {/* A phone cannot scan its own screen. */}
      {Platform.OS !== "web" && (
        <Button
          label={t("secondFactor.authenticator.openApp")}
          icon="open-outline"
          variant="tinted"
          onPress={openAuthenticator}
        />
      )}
      <Card title={t("secondFactor.authenticator.scanTitle")}>
        <AppText variant="small" tone="neutral">
          {t("secondFactor.authenticator.scanInstructions")}
        </AppText>
        <View accessible role="img" aria-label={t("secondFactor.authenticator.qrCode")} style={styles.qrCode}>
          <SvgXml xml={setup.qrCodeSvg} width={QR_CODE_SIZE} height={QR_CODE_SIZE} />
        </View>
      </Card>
      <Card title={t("secondFactor.authenticator.keyTitle")}>
        <CopyableSecret
          text={setup.key}
          displayText={formatKey(setup.key)}
          copyLabel={t("secondFactor.authenticator.copyKey")}
        />
      </Card>
    </SecondFactorStep>
  );
}

const styles = StyleSheet.create({
  qrCode: { alignSelf: "center" },
});
