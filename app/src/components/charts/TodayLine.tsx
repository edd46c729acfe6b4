import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";
import { useTheme } from "../../hooks/useTheme";
import { GUTTER_WIDTH, type HorizonScale } from "./horizonGeometry";

const LINE_WIDTH = 2;

/** The segment of the today line that spans its parent, whose right edge is the end of the track. */
export function TodayLine({ scale }: { scale: HorizonScale }): ReactElement {
  const { tones } = useTheme();
  return (
    <View aria-hidden style={[styles.line, { right: scale.width - GUTTER_WIDTH - LINE_WIDTH / 2 }]}>
      <Svg width={LINE_WIDTH} height="100%">
        <Rect width={LINE_WIDTH} height="100%" fill={tones.brand.main} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative offset covers the parent's bottom border, so that consecutive segments join.
  line: { position: "absolute", top: 0, bottom: -1, pointerEvents: "none" },
});
