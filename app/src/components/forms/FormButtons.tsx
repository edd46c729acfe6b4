import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Row } from "../common";

interface FormButtonsProps {
  onCancel: () => void;
  onSave: () => void;
  isBusy: boolean;
  isDisabled: boolean;
  /** Replaces "Save". */
  saveLabel?: string;
}

export function FormButtons({
  onCancel,
  onSave,
  isBusy,
  isDisabled,
  saveLabel,
}: FormButtonsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping>
      <Button
        label={t("kit.cancel")}
        variant="tinted"
        tone="neutral"
        onPress={onCancel}
        style={styles.cancel}
      />
      <Button
        label={saveLabel ?? t("kit.save")}
        disabled={isDisabled}
        isBusy={isBusy}
        onPress={onSave}
        style={styles.save}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  cancel: { flexGrow: 1 },
  save: { flexGrow: 6 },
});
