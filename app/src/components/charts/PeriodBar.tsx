import type { OpenKind } from "@jalon/contract";
import type { ReactElement } from "react";
import { Circle, G, Line, Path, Rect } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme";
import type { PeriodBarGeometry } from "./horizonGeometry";

interface PeriodBarProps extends PeriodBarGeometry {
  openKind: OpenKind;
  color: string;
}

interface DueMarkProps {
  x: number;
  y?: number;
  radius?: number;
  color: string;
}

export const TRACK_HEIGHT = 18;
export const TRACK_CENTER_Y = TRACK_HEIGHT / 2;

const BAR_HEIGHT = 7;
const STROKE_WIDTH = 1.5;

/** A stated period is solid. A measured one is outlined and starts at an anchor tick. */
export function PeriodBar({ startX, endX, isClipped, openKind, color }: PeriodBarProps): ReactElement {
  const { colors } = useTheme();
  const isMeasured = openKind === "measured";
  return (
    <G
      testID={`period-bar-${openKind}`}
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect
        x={startX}
        y={TRACK_CENTER_Y - BAR_HEIGHT / 2}
        width={endX - startX}
        height={BAR_HEIGHT}
        rx={isMeasured || isClipped ? 0 : BAR_HEIGHT / 2}
        fill={isMeasured ? colors.card : color}
      />
      {isClipped && <Path d={`M${startX - 8} ${TRACK_CENTER_Y - 4} l-4 4 l4 4`} fill="none" />}
      {isMeasured && !isClipped && (
        <Line x1={startX} x2={startX} y1={2} y2={TRACK_HEIGHT - 2} strokeWidth={2} />
      )}
    </G>
  );
}

export function DueMark({ x, y = TRACK_CENTER_Y, radius = 6.5, color }: DueMarkProps): ReactElement {
  const { colors } = useTheme();
  return <Circle cx={x} cy={y} r={radius} fill={color} stroke={colors.card} strokeWidth={1} />;
}
