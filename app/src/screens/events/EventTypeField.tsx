import { EVENT_TYPES, type EventType } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { AppText, Disc, Touchable } from "../../components/common";
import { FieldFrame } from "../../components/forms";
import type { FieldBinding } from "../../components/forms/useField";
import { EVENT_ICONS } from "../../constants/appearance";
import { RADIUS, SPACING } from "../../constants/theme";
import { createStyleHook } from "../../hooks/useTheme";

const MIN_TILE_WIDTH = 120;

export function EventTypeField({ value, onChange, ...frameProps }: FieldBinding<EventType>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <FieldFrame {...frameProps} label={t("events.type")} isRequired>
      <View role="radiogroup" aria-label={t("events.type")} style={styles.tiles}>
        {EVENT_TYPES.map((type) => (
          <Touchable
            key={type}
            role="radio"
            aria-checked={type === value}
            onPress={() => onChange(type)}
            style={[
              styles.tile,
              { flexBasis: MIN_TILE_WIDTH * fontScale },
              type === value && styles.selectedTile,
            ]}
          >
            <Disc icon={EVENT_ICONS[type]} size={36} isSolid={type === value} />
            <AppText variant="captionStrong" isCentered>
              {t(`events.types.${type}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, paddingTop: SPACING.xs },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.line,
    borderRadius: RADIUS.md,
  },
  selectedTile: { borderColor: tones.brand.main, backgroundColor: tones.brand.tint },
}));
