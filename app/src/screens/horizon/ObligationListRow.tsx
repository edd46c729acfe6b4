import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Row, Stack, Touchable } from "../../components/common";
import { STATUS_TONES } from "../../constants/appearance";
import { SPACING } from "../../constants/theme";
import { useObligationText } from "../../hooks/useObligationText";
import type { ObligationWithRule } from "../../utils/obligationWithRule";

interface ObligationListRowProps {
  obligation: ObligationWithRule;
  /** Buttons shown below the row. */
  children?: ReactNode;
}

/** An obligation that is listed outside the chart. */
export function ObligationListRow({ obligation, children }: ObligationListRowProps): ReactElement {
  const navigation = useNavigation();
  const text = useObligationText(obligation);
  return (
    <View testID="obligation-row">
      <Touchable
        aria-label={text.sentence}
        onPress={() => navigation.navigate("ObligationDetail", { id: obligation.id })}
        style={styles.row}
      >
        <Stack gap={2} isFlexible>
          <AppText variant="smallStrong">{text.title}</AppText>
          <AppText variant="caption" tone="neutral">
            {obligation.status === "upcoming" ? text.shortOpening : text.period}
          </AppText>
        </Stack>
        <Stack gap={2} style={styles.figures}>
          <AppText variant="smallStrong" style={styles.figure}>
            {text.dueDate}
          </AppText>
          <AppText variant="caption" tone={STATUS_TONES[obligation.status]} style={styles.figure}>
            {text.status}
          </AppText>
        </Stack>
      </Touchable>
      {children ? (
        <Row isWrapping style={styles.actions}>
          {children}
        </Row>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm, paddingVertical: 10 },
  figures: { maxWidth: "45%" },
  figure: { textAlign: "right" },
  actions: { paddingBottom: 12 },
});
