import { useMemo, useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { createScale, type HorizonScale } from "../../components/charts";
import { CONTENT_WIDTHS, SPACING } from "../../constants/theme";
import { useToday } from "../../hooks/useToday";

export interface HorizonLayout {
  scale: HorizonScale;
  /** A row's labels are beside its track instead of above it. */
  isWide: boolean;
}

const WIDE_LAYOUT_MIN_WIDTH = 900;
export const LABEL_COLUMN_WIDTH = 440;
const BORDERS_WIDTH = 2;

/** Returns the chart's layout, and the `onLayout` handler of a view that is as wide as the chart. */
export function useHorizonLayout(): [HorizonLayout, (event: LayoutChangeEvent) => void] {
  const today = useToday();
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // The measured width is 0 before the first layout and while another screen covers this one.
  const chartWidth = measuredWidth || Math.min(windowWidth, CONTENT_WIDTHS.wide) - 2 * SPACING.md;

  const layout = useMemo(() => {
    const isWide = chartWidth >= WIDE_LAYOUT_MIN_WIDTH;
    return {
      isWide,
      scale: createScale(today, chartWidth - BORDERS_WIDTH - (isWide ? LABEL_COLUMN_WIDTH : 0)),
    };
  }, [today, chartWidth]);

  return [layout, (event) => setMeasuredWidth(event.nativeEvent.layout.width)];
}
