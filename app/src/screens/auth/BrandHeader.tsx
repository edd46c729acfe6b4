import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Circle, G, Path, Svg } from "react-native-svg";
import { AppText } from "../../components/common";
import { LOGO_PATHS, LOGO_VIEW_BOX } from "../../constants/logo";
import { SPACING, THEMES } from "../../constants/theme";

const LOGO_SIZE = 80;

/** The logo, name and tagline above a signed-out screen. */
export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const { band, onBand } = THEMES.light.colors;
  return (
    <View style={styles.brand}>
      <View aria-hidden>
        <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox={LOGO_VIEW_BOX}>
          <Circle cx={50} cy={50} r={50} fill={band} />
          <G
            fill={onBand}
            stroke={onBand}
            strokeLinecap="round"
            strokeLinejoin="round"
            transform="translate(10 9) scale(0.8)"
          >
            {LOGO_PATHS.map((path) => (
              <Path key={path.d} {...path} />
            ))}
          </G>
        </Svg>
      </View>
      <AppText variant="display">Jalon</AppText>
      <AppText tone="neutral" isCentered>
        {t("signIn.tagline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: SPACING.xs, paddingVertical: SPACING.sm },
});
