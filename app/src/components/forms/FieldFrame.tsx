import { type ReactElement, type ReactNode, useContext, useEffect, useEffectEvent, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { AppText } from "../common";
import { ScrollIntoViewContext } from "../common/ScrollContent";

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  isRequired?: boolean;
  /** Each increment scrolls the field into view if it has an error. */
  submitCount?: number;
}

/** The label, hint and error around a control. */
export function FieldFrame({
  label,
  hint,
  error,
  isRequired,
  submitCount,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  const frameRef = useRef<View>(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);

  const scrollToError = useEffectEvent(() => {
    if (error !== undefined && frameRef.current) scrollIntoView?.(frameRef.current);
  });
  useEffect(() => {
    if (submitCount) scrollToError();
  }, [submitCount]);

  return (
    <View ref={frameRef} collapsable={false} style={styles.frame}>
      <AppText variant="smallStrong">
        {label}
        {isRequired && (
          <AppText aria-hidden variant="smallStrong" tone="danger">
            {"\u00A0*"}
          </AppText>
        )}
      </AppText>
      {hint !== undefined && (
        <AppText variant="caption" tone="neutral">
          {hint}
        </AppText>
      )}
      {children}
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="captionStrong" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs },
});
