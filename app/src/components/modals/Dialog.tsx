import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SHADOWS, SPACING, type Tone } from "../../constants/theme";
import { createStyleHook } from "../../hooks/useTheme";
import { AppText, Button, Disc, type IconName, Notice, Row } from "../common";

interface DialogProps {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Fields shown between the message and the buttons. */
  children?: ReactNode;
  /** The failure of the confirmed action. A toast would be hidden behind the modal. */
  error?: string;
  confirmLabel: string;
  onConfirm: () => void;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  cancelLabel?: string;
  /** Also called for the Android back button and the Escape key. */
  onCancel: () => void;
}

/** A modal dialog, visible while it is mounted. */
export function Dialog({
  title,
  message,
  icon,
  tone = "brand",
  children,
  error,
  confirmLabel,
  onConfirm,
  isConfirmDisabled,
  isBusy,
  cancelLabel,
  onCancel,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
          <View style={[styles.dialog, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <View style={styles.heading}>
              {icon && <Disc icon={icon} tone={tone} size={64} />}
              <AppText variant="title" headingLevel={2} isCentered>
                {title}
              </AppText>
              {message !== undefined && (
                <AppText tone="neutral" isCentered>
                  {message}
                </AppText>
              )}
            </View>
            {children}
            {error !== undefined && <Notice role="alert" tone="danger" message={error} />}
            <Row isWrapping>
              <Button
                label={cancelLabel ?? t("kit.cancel")}
                variant="tinted"
                tone="neutral"
                onPress={onCancel}
                style={styles.button}
              />
              <Button
                label={confirmLabel}
                tone={tone}
                disabled={isConfirmDisabled}
                isBusy={isBusy}
                onPress={onConfirm}
                style={styles.button}
              />
            </Row>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  scrollContent: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: SPACING.md },
  dialog: {
    gap: SPACING.md,
    width: "100%",
    maxWidth: 400,
    padding: SPACING.lg,
    borderRadius: RADIUS.xl,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.large,
  },
  heading: { alignItems: "center", gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: "45%" },
}));
