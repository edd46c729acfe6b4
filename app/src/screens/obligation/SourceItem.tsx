import { formatCitation, formatPeriodLabel, type Language, type Source, type Wording } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { AppText, Badge, ExternalLink, Notice, Row, Stack, TextLink } from "../../components/common";
import { RADIUS, SPACING } from "../../constants/theme";
import { useFormatDate, useLanguage } from "../../hooks/useLanguage";
import { createStyleHook } from "../../hooks/useTheme";
import { GRADE_APPEARANCE } from "./gradeAppearance";
import { bindSectionNumber, getSourceContent, truncateText } from "./sourceText";

interface SourceItemProps {
  source: Source;
  /** The citation language. Labels stay in the interface language. */
  language: Language;
}

/** Returns the props that make a screen reader pronounce text in `language`. */
function getLanguageProps(language: Language): object {
  return Platform.OS === "web" ? { lang: language } : { accessibilityLanguage: `${language}-CA` };
}

export function SourceItem({ source, language }: SourceItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const content = getSourceContent(source, language);
  const hasUncheckedPinpoint = source.grade === "C" && source.pinpoint !== null;
  return (
    <Stack testID="source" gap={SPACING.sm} style={styles.source}>
      <Stack gap={2}>
        <AppText variant="bodyStrong" headingLevel={3} {...getLanguageProps(language)}>
          {bindSectionNumber(formatCitation(source, language))}
        </AppText>
        <AppText variant="caption" tone="neutral" {...getLanguageProps(language)}>
          {source.reference[language]}
        </AppText>
      </Stack>
      <Row>
        <Badge
          {...GRADE_APPEARANCE[source.grade]}
          label={t(
            hasUncheckedPinpoint
              ? "obligation.sources.uncheckedPinpoint"
              : `obligation.sources.grade.${source.grade}`,
          )}
        />
      </Row>
      {content.kind === "quotation" ? (
        <Quotation wording={content} credit={source.credit} language={language} />
      ) : (
        <>
          <Stack style={styles.summary}>
            <AppText variant="smallStrong">{t("obligation.sources.summary")}</AppText>
            <AppText variant="small" selectable {...getLanguageProps(language)}>
              {content.text}
            </AppText>
          </Stack>
          <AppText variant="caption" tone="neutral">
            {t(`obligation.sources.${content.reason}.${language}`)}
          </AppText>
        </>
      )}
      <ExternalLink label={t("obligation.sources.officialPage")} url={source.url[language]} />
    </Stack>
  );
}

interface QuotationProps {
  wording: Wording;
  credit: Source["credit"];
  language: Language;
}

function Quotation({ wording, credit, language }: QuotationProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const interfaceLanguage = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  const truncatedText = truncateText(wording.text);
  const paragraphs = (isExpanded ? wording.text : (truncatedText ?? wording.text)).split("\n");
  const provenance = [
    wording.copyUrl
      ? t("obligation.sources.copiedFrom", { host: new URL(wording.copyUrl).host })
      : t("obligation.sources.unknownOrigin"),
    wording.copyDate &&
      t("obligation.sources.copyDate", { date: formatPeriodLabel(wording.copyDate, interfaceLanguage) }),
    wording.currentTo && t("obligation.sources.currentTo", { date: formatDate(wording.currentTo) }),
    t("obligation.sources.unofficialCopy"),
    credit && `${credit[interfaceLanguage]}.`,
  ];
  return (
    <>
      <Notice title={t("obligation.sources.quotation")}>
        {paragraphs.map((paragraph, index) => (
          <AppText key={index} variant="small" selectable {...getLanguageProps(language)}>
            {paragraph}
          </AppText>
        ))}
        {truncatedText !== null && (
          <TextLink
            label={t(isExpanded ? "obligation.sources.showLess" : "obligation.sources.showAll")}
            icon={isExpanded ? "chevron-up" : "chevron-down"}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Notice>
      <AppText variant="caption" tone="neutral">
        {provenance.filter(Boolean).join(" ")}
      </AppText>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  source: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  summary: { padding: 12, borderRadius: RADIUS.md, backgroundColor: colors.page },
}));
