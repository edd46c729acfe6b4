import { useRoute } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useContext, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "../../components/common";
import { ScrollIntoViewContext } from "../../components/common/ScrollContent";
import type { CorporationFormSection, RootScreenProps } from "../../navigation/types";

interface FormSectionProps {
  section: CorporationFormSection;
  children: ReactNode;
}

/** A titled card of the form. It scrolls into view once if the route names it. */
export function FormSection({ section, children }: FormSectionProps): ReactElement {
  const { t } = useTranslation();
  const { params } = useRoute<RootScreenProps<"CorporationNew" | "CorporationEdit">["route"]>();
  const scrollIntoView = useContext(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  const isScrollPending = useRef(params?.section === section);

  const handleLayout = (): void => {
    if (isScrollPending.current && viewRef.current) scrollIntoView?.(viewRef.current);
    isScrollPending.current = false;
  };

  return (
    <View ref={viewRef} onLayout={handleLayout}>
      <Card style={styles.card} title={t(`profile.sections.${section}`)}>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20 },
});
