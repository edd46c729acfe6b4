import type { Obligation } from "@jalon/contract";
import type { ReactElement } from "react";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme";
import { getDateX, getMonthColumns, getPeriodBar, GUTTER_WIDTH, type HorizonScale } from "./horizonGeometry";
import { getMarkColor } from "./markColor";
import { DueMark, PeriodBar, TRACK_CENTER_Y, TRACK_HEIGHT } from "./PeriodBar";

interface PeriodTrackProps {
  scale: HorizonScale;
  obligation: Obligation;
  /** Later occurrences of the same series, drawn as ticks. */
  laterOccurrences: Obligation[];
}

function buildTickPath(xValues: number[], tickHeight: number): string {
  return xValues.map((x) => `M${x} ${TRACK_CENTER_Y - tickHeight / 2} v${tickHeight}`).join(" ");
}

/** One obligation's period and due date on the month grid. */
export function PeriodTrack({ scale, obligation, laterOccurrences }: PeriodTrackProps): ReactElement {
  const theme = useTheme();
  const color = getMarkColor(theme, obligation.status);
  const bar = getPeriodBar(scale, obligation);
  const baselinePath = `M${GUTTER_WIDTH} ${TRACK_CENTER_Y} H${getDateX(scale, scale.endDate)}`;
  const monthPath = buildTickPath(
    getMonthColumns(scale)
      .slice(1)
      .map((column) => column.x),
    8,
  );
  const occurrencePath = buildTickPath(
    laterOccurrences.map(({ dueDate }) => getDateX(scale, dueDate)),
    8,
  );
  return (
    <Svg aria-hidden width={scale.width} height={TRACK_HEIGHT}>
      <Path d={`${baselinePath} ${monthPath}`} stroke={theme.colors.line} />
      {laterOccurrences.length > 0 && (
        <Path
          d={occurrencePath}
          stroke={getMarkColor(theme, "upcoming")}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      )}
      {bar && <PeriodBar {...bar} openKind={obligation.openKind} color={color} />}
      <DueMark x={getDateX(scale, obligation.dueDate)} color={color} />
    </Svg>
  );
}
