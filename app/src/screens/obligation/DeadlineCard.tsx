import { formatCitation } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Card, Disc, ExternalLink, Notice, Row, Stack, StatusBadge } from "../../components/common";
import { CATEGORY_ICONS, STATUS_TONES } from "../../constants/appearance";
import { RADIUS, SPACING } from "../../constants/theme";
import { useFormatDate, useLanguage } from "../../hooks/useLanguage";
import { useObligationText } from "../../hooks/useObligationText";
import { createStyleHook } from "../../hooks/useTheme";
import type { ObligationWithRule } from "../../utils/obligationWithRule";
import { DateRemark } from "./DateRemark";

/** What is due, by when, and where. */
export function DeadlineCard({ obligation }: { obligation: ObligationWithRule }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const formatDate = useFormatDate();
  const text = useObligationText(obligation);
  const { rule, status, dueDate, statutoryDate, earlierDate } = obligation;
  const earlierSource = rule.sources.find(({ id }) => id === rule.earlierDateSourceId);
  const tone = STATUS_TONES[status];
  const weekday = new Date(dueDate).toLocaleDateString(`${language}-CA`, {
    weekday: "long",
    timeZone: "UTC",
  });
  const hasCountdown = status !== "done" && status !== "unconfirmed";

  return (
    <Card testID="deadline-card" style={rule.authority.url && styles.cardEndingInLink}>
      <Row gap={12} style={styles.topAligned}>
        <Disc icon={CATEGORY_ICONS[rule.category]} tone={tone} />
        <Stack gap={2} isFlexible>
          <AppText variant="title" headingLevel={2}>
            {text.title}
          </AppText>
          <AppText variant="small" tone="neutral">
            {t("obligation.period", { period: text.period })}
          </AppText>
        </Stack>
      </Row>

      <Stack gap={SPACING.sm} style={styles.dates}>
        <Stack gap={0}>
          <AppText variant="caption" tone="neutral">
            {t("obligation.dueDate")}
          </AppText>
          <Row isWrapping style={styles.dueDate}>
            <AppText variant="headline">{formatDate(dueDate, { month: "long" })}</AppText>
            <AppText variant="small" tone="neutral">
              {weekday}
            </AppText>
          </Row>
        </Stack>
        <Row isWrapping>
          <StatusBadge status={status} notRequired={obligation.notRequired} isSolid />
          {hasCountdown && (
            <AppText variant="smallStrong" tone={tone}>
              {text.daysLeft}
            </AppText>
          )}
        </Row>
        <DateRemark
          icon={obligation.openKind === "stated" ? "lock-open-outline" : "flag-outline"}
          text={text.opening}
        />
        {statutoryDate !== dueDate && (
          <DateRemark
            icon="arrow-redo-outline"
            text={t("obligation.statutoryDate", { date: formatDate(statutoryDate) })}
          />
        )}
        {earlierDate && (
          <DateRemark
            icon="alert-circle-outline"
            text={t("obligation.earlierDate", { date: formatDate(earlierDate) })}
            caption={earlierSource && formatCitation(earlierSource, language)}
            isWarning={status !== "done"}
          />
        )}
      </Stack>

      <StateNotices obligation={obligation} />

      <Row gap={12} style={styles.topAligned}>
        <Disc icon="location-outline" />
        <Stack gap={2} isFlexible>
          <AppText variant="caption" tone="neutral">
            {t(`obligation.where.${rule.kind}`)}
          </AppText>
          <AppText variant="bodyStrong">{rule.authority.name[language]}</AppText>
          <AppText variant="small" tone="neutral">
            {rule.authority.channel[language]}
          </AppText>
          {rule.authority.url && (
            <ExternalLink label={t("obligation.filingPage")} url={rule.authority.url[language]} />
          )}
        </Stack>
      </Row>
    </Card>
  );
}

function StateNotices({ obligation }: { obligation: ObligationWithRule }): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { rule, status, filedDate } = obligation;

  if (status === "done") {
    const undatedTitle = t(
      obligation.notRequired ? "obligation.closedNotRequired" : "obligation.doneUndated",
    );
    const title = filedDate ? t("obligation.doneOn", { date: formatDate(filedDate) }) : undatedTitle;
    return (
      <Notice
        tone="success"
        icon="checkmark-circle-outline"
        title={title}
        message={obligation.note || undefined}
      />
    );
  }

  return (
    <>
      {rule.dateGrade === "C" && (
        <Notice tone="warning" icon="alert-circle-outline" message={t("obligation.uncheckedDate")} />
      )}
      {status === "unconfirmed" && (
        <Notice tone="neutral" icon="help-circle-outline" message={t("obligation.unconfirmedNotice")} />
      )}
      {obligation.orphanState && (
        <Notice tone="neutral" icon="swap-horizontal-outline" message={t("obligation.orphanNotice")} />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  topAligned: { alignItems: "flex-start" },
  dueDate: { alignItems: "baseline", rowGap: 0 },
  // The link's 44-point target already pads the bottom of the card.
  cardEndingInLink: { paddingBottom: SPACING.xs },
  dates: { padding: 12, borderRadius: RADIUS.md, backgroundColor: colors.page },
}));
