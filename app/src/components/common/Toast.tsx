import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  Animated,
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import FlashMessage, {
  hideMessage,
  type MessageComponentProps,
  showMessage,
} from "react-native-flash-message";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SHADOWS, SPACING, type Tone } from "../../constants/theme";
import { getColumnStyle } from "../../hooks/useContentStyle";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "./AppText";
import { Disc } from "./Disc";
import type { IconName } from "./Icon";
import { IconButton } from "./IconButton";
import { TextLink } from "./TextLink";

interface ToastOptions {
  message: string;
  /** Listed below the message, one per line. */
  details?: string[];
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

const BASE_DURATION_MS = 4_000;
const DURATION_PER_CHARACTER_MS = 50;
const ACTION_DURATION_MS = 4_000;
const ENTRY_DURATION_MS = 200;

/** Clears the tab bar and a screen's pinned buttons. */
const BOTTOM_OFFSET = 96;

const TONE_ICONS: Record<Tone, IconName> = {
  brand: "information",
  neutral: "information",
  success: "checkmark",
  warning: "alert",
  danger: "alert",
};

/** Shows a toast for a duration proportional to its text, replacing the current one. */
export function showToast(options: ToastOptions): void {
  const text = [options.message, ...(options.details ?? [])].join("\n");
  // A phone's keyboard would cover the toast.
  if (Platform.OS !== "web") Keyboard.dismiss();
  showMessage({
    message: options.message,
    duration:
      BASE_DURATION_MS + text.length * DURATION_PER_CHARACTER_MS + (options.action ? ACTION_DURATION_MS : 0),
    renderCustomContent: () => <ToastCard key={text} {...options} />,
  });
  // VoiceOver and TalkBack do not announce a view for its alert role. In a browser this call does nothing.
  AccessibilityInfo.announceForAccessibility(text);
}

/** Mount once, after the navigator and inside the theme and safe-area providers. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  // The library's exit animation clears any message that is shown while it runs, so it is disabled.
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <FlashMessage position="bottom" animated={false} hideOnPress={false} MessageComponent={ToastContent} />
    </View>
  );
}

function ToastContent({ message, renderCustomContent }: MessageComponentProps): ReactElement | null {
  return renderCustomContent?.({ message: message.message }) ?? null;
}

function ToastCard({ message, details = [], tone = "success", action }: ToastOptions): ReactElement {
  const { t } = useTranslation();
  const { main, tint } = useTheme().tones[tone];
  const { height: windowHeight } = useWindowDimensions();
  const [translateY] = useState(() => new Animated.Value(SPACING.xxl));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== "web";
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRY_DURATION_MS,
      useNativeDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  const handleAction = (): void => {
    hideMessage();
    action?.onPress();
  };

  return (
    <Animated.View style={[getColumnStyle("narrow"), { transform: [{ translateY }] }]}>
      <View role="alert" style={[styles.toast, { backgroundColor: tint, borderColor: main }]}>
        <View style={styles.disc}>
          <Disc icon={TONE_ICONS[tone]} tone={tone} size={32} isSolid />
        </View>
        <ScrollView style={{ maxHeight: windowHeight / 2 }}>
          <View style={styles.headline}>
            <AppText variant="smallStrong" style={styles.message}>
              {message}
            </AppText>
            {action && <TextLink label={action.label} onPress={handleAction} />}
          </View>
          {details.map((detail, index) => (
            <AppText key={index} variant="small" style={styles.detail}>
              {detail}
            </AppText>
          ))}
        </ScrollView>
        <IconButton icon="close" label={t("kit.close")} onPress={hideMessage} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  host: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
  toast: {
    flexDirection: "row",
    alignItems: "flex-start",
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
    boxShadow: SHADOWS.large,
  },
  disc: { paddingVertical: 6, paddingHorizontal: SPACING.sm },
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  message: { paddingVertical: 12 },
  detail: { paddingBottom: SPACING.sm },
});
