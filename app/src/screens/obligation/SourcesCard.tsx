import { type Language, type Source } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, DividedList, SectionHeader, SegmentedControl } from "../../components/common";
import { useUser } from "../../hooks/useAccount";
import { useLanguage } from "../../hooks/useLanguage";
import { LANGUAGE_OPTIONS } from "../../locales/i18n";
import { SourceItem } from "./SourceItem";

export function SourcesCard({ sources }: { sources: Source[] }): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const interfaceLanguage = useLanguage();
  const [chosenLanguage, setChosenLanguage] = useState<Language | null>(null);
  const citationLanguage = chosenLanguage ?? user?.citationLang ?? interfaceLanguage;
  return (
    <Card style={styles.card}>
      <SectionHeader title={t("obligation.sources.title", { count: sources.length })}>
        <SegmentedControl
          label={t("obligation.sources.language")}
          options={LANGUAGE_OPTIONS}
          value={citationLanguage}
          onChange={setChosenLanguage}
        />
      </SectionHeader>
      <DividedList>
        {sources.map((source) => (
          <SourceItem key={source.id} source={source} language={citationLanguage} />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: 0 },
});
