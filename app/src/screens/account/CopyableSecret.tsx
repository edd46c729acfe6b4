import * as Clipboard from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { AppText, Button, showToast } from "../../components/common";
import { RADIUS, SPACING } from "../../constants/theme";
import { createStyleHook } from "../../hooks/useTheme";

interface CopyableSecretProps {
  text: string;
  /** Shown instead of `text`, which is still what is copied. */
  displayText?: string;
  copyLabel: string;
}

export function CopyableSecret({ text, displayText = text, copyLabel }: CopyableSecretProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  const copyText = async (): Promise<void> => {
    const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
    if (isCopied) showToast({ message: t("secondFactor.copied") });
    else showToast({ tone: "danger", message: t("secondFactor.copyFailed") });
  };

  return (
    <>
      <AppText selectable isCentered style={styles.secret}>
        {displayText}
      </AppText>
      <Button label={copyLabel} icon="copy-outline" variant="tinted" onPress={copyText} />
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  secret: {
    padding: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.fill,
    fontFamily: Platform.OS === "ios" ? "Menlo" : "monospace",
    lineHeight: 28,
  },
}));
