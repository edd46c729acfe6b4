import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText, Screen } from "../../components/common";
import { SPACING } from "../../constants/theme";
import { BrandHeader } from "./BrandHeader";
import { SignedOutFooter } from "./SignedOutFooter";

interface SignedOutScreenProps {
  title: string;
  children: ReactNode;
}

export function SignedOutScreen({ title, children }: SignedOutScreenProps): ReactElement {
  return (
    <Screen width="narrow" contentStyle={styles.content}>
      <BrandHeader />
      <AppText variant="title" headingLevel={1}>
        {title}
      </AppText>
      {children}
      <SignedOutFooter />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingHorizontal: SPACING.lg },
});
