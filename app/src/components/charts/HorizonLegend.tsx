import type { OpenKind } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg from "react-native-svg";
import { RADIUS, SPACING } from "../../constants/theme";
import { createStyleHook, useTheme } from "../../hooks/useTheme";
import { AppText, Row } from "../common";
import { getMarkColor } from "./markColor";
import { DueMark, PeriodBar, TRACK_HEIGHT } from "./PeriodBar";

const OPEN_KINDS: OpenKind[] = ["stated", "measured"];

export function HorizonLegend(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = getMarkColor(useTheme(), "upcoming");
  return (
    <Row isWrapping style={styles.legend}>
      {OPEN_KINDS.map((openKind) => (
        <Row key={openKind} gap={SPACING.xs}>
          <Svg aria-hidden width={24} height={TRACK_HEIGHT}>
            <PeriodBar startX={2} endX={22} isClipped={false} openKind={openKind} color={color} />
          </Svg>
          <AppText variant="caption" tone="neutral">
            {t(`horizon.legend.${openKind}`)}
          </AppText>
        </Row>
      ))}
      <Row gap={SPACING.xs}>
        <Svg aria-hidden width={14} height={TRACK_HEIGHT}>
          <DueMark x={7} color={color} />
        </Svg>
        <AppText variant="caption" tone="neutral">
          {t("horizon.legend.due")}
        </AppText>
      </Row>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  legend: {
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    padding: 12,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.line,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
}));
