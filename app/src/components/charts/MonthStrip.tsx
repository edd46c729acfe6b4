import { formatMonth, type Obligation, splitDate } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import Svg, { G, Line, Rect, Text } from "react-native-svg";
import { BROWSER_FONT_FAMILY } from "../../constants/theme";
import { useLanguage } from "../../hooks/useLanguage";
import { useTheme } from "../../hooks/useTheme";
import {
  getDateX,
  getMonthColumns,
  GUTTER_WIDTH,
  type HorizonScale,
  type IsoMonth,
  type MonthColumn,
} from "./horizonGeometry";
import { getMarkColor } from "./markColor";
import { DueMark } from "./PeriodBar";

interface MonthStripProps {
  scale: HorizonScale;
  /** By due date. */
  obligations: Obligation[];
  pendingCounts: ReadonlyMap<IsoMonth, number>;
}

const HEIGHT = 66;
const COLUMN_BASE_Y = 36;
const MAX_COLUMN_HEIGHT = 22;
const AXIS_Y = 43;
const LABEL_Y = 60;

/** Keeps a month of one deadline from looking heavy in a sparse calendar. */
const MIN_FULL_HEIGHT_COUNT = 3;
const DENSE_MARK_COUNT = 40;

/** Minimum column widths for "janv." and "jan". A narrower column gets "J". */
const LABEL_WIDTHS = { short: 40, code: 22 };

/** How far the label of a partial month may extend beyond its column. */
const PARTIAL_MONTH_OVERHANG = 4;

/** The months of the horizon: a column for each month's deadline count, and every deadline as a mark on one line. */
export function MonthStrip({ scale, obligations, pendingCounts }: MonthStripProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const theme = useTheme();
  const { colors, tones } = theme;
  const columns = getMonthColumns(scale);
  const fullMonthWidth = Math.min(...columns.slice(1, -1).map((column) => column.width));
  const fullHeightCount = Math.max(MIN_FULL_HEIGHT_COUNT, ...pendingCounts.values());
  const isDense = obligations.length > DENSE_MARK_COUNT && fullMonthWidth < LABEL_WIDTHS.short;

  const getMonthLabel = (column: MonthColumn): string => {
    const { month } = splitDate(column.month);
    const availableWidth = Math.min(column.width + PARTIAL_MONTH_OVERHANG, fullMonthWidth);
    if (availableWidth >= LABEL_WIDTHS.short) return formatMonth(month, language, "short");
    const code = t("horizon.monthCodes").split(" ")[month - 1] ?? "";
    return availableWidth >= LABEL_WIDTHS.code ? code : code.charAt(0).toUpperCase();
  };

  const renderColumn = (column: MonthColumn): ReactElement => {
    const count = pendingCounts.get(column.month) ?? 0;
    const load = count / fullHeightCount;
    const height = Math.max(2, load * MAX_COLUMN_HEIGHT);
    const width = Math.max(4, column.width - 4);
    const centerX = column.x + column.width / 2;
    return (
      <G key={column.month}>
        {count > 0 && (
          <>
            <Rect
              x={centerX - width / 2}
              y={COLUMN_BASE_Y - height}
              width={width}
              height={height}
              rx={3}
              fill={tones.brand.main}
              fillOpacity={0.2 + 0.7 * load ** 2}
            />
            <Text x={centerX} y={COLUMN_BASE_Y - height - 3} fill={colors.text} fontWeight="600">
              {count}
            </Text>
          </>
        )}
        {column.width >= fullMonthWidth / 3 && (
          <Text x={centerX} y={LABEL_Y} fill={colors.muted}>
            {getMonthLabel(column)}
          </Text>
        )}
      </G>
    );
  };

  const renderMark = ({ id, dueDate, status }: Obligation): ReactElement => {
    const x = getDateX(scale, dueDate);
    const color = getMarkColor(theme, status);
    if (!isDense || status === "overdue")
      return <DueMark key={id} x={x} y={AXIS_Y} radius={4.5} color={color} />;
    return <Line key={id} x1={x} x2={x} y1={AXIS_Y - 4} y2={AXIS_Y + 4} stroke={color} strokeWidth={1.5} />;
  };

  return (
    <Svg aria-hidden width={scale.width} height={HEIGHT}>
      <G
        fontFamily={Platform.select({ web: BROWSER_FONT_FAMILY })}
        fontSize={fullMonthWidth >= LABEL_WIDTHS.short ? 12 : 10}
        textAnchor="middle"
      >
        {columns.map(renderColumn)}
      </G>
      <Line
        x1={GUTTER_WIDTH}
        x2={getDateX(scale, scale.endDate)}
        y1={AXIS_Y}
        y2={AXIS_Y}
        stroke={colors.controlLine}
      />
      {/* Reversed, so that the most urgent of overlapping marks is on top. */}
      {[...obligations].reverse().map(renderMark)}
    </Svg>
  );
}
