import { computeStatus, type Corporation, JURISDICTION_NAMES, type Obligation } from "@jalon/contract";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppText, Badge, Card, Disc, Icon, type IconName, Row, StatusBadge } from "../../components/common";
import { CATEGORY_ICONS, isUrgentStatus, STATUS_TONES } from "../../constants/appearance";
import { RADIUS, SPACING, type Tone } from "../../constants/theme";
import { useRulesByCode } from "../../hooks/useAccount";
import { useFormatDate, useLanguage } from "../../hooks/useLanguage";
import { createStyleHook } from "../../hooks/useTheme";
import { useToday } from "../../hooks/useToday";
import { describeDaysLeft, describePrompt } from "../../utils/deadlineText";

interface NextDeadlineProps {
  obligation: Obligation;
  tone: Tone;
  isUrgent: boolean;
}

export const CorporationCard = memo(function CorporationCard({
  corporation,
}: {
  corporation: Corporation;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const language = useLanguage();
  const today = useToday();
  const { id, legalName, jurisdiction, archived, nextObligation, prompts, unconfirmedCount } = corporation;
  const status = nextObligation && computeStatus(nextObligation, today);
  const tone = status ? STATUS_TONES[status] : "neutral";
  const isUrgent = isUrgentStatus(status);
  const hasQuestions = !archived && (prompts.length > 0 || unconfirmedCount > 0);

  return (
    <Card
      testID="corporation-card"
      tone={isUrgent ? tone : undefined}
      onPress={() => navigation.navigate("CorporationDetail", { id })}
      style={styles.card}
    >
      <View style={styles.lines}>
        <AppText variant="heading">{legalName}</AppText>
        <Row isWrapping isJustified>
          <AppText variant="small" tone="neutral">
            {JURISDICTION_NAMES[jurisdiction][language]}
          </AppText>
          {status && <StatusBadge status={status} isSolid={isUrgent} />}
          {archived && <Badge icon="archive-outline" label={t("corporations.archivedBadge")} />}
        </Row>
      </View>
      {nextObligation && <NextDeadline obligation={nextObligation} tone={tone} isUrgent={isUrgent} />}
      {!nextObligation && !archived && (
        <Remark icon="checkmark-circle-outline" text={t("corporations.noDeadline")} />
      )}
      {hasQuestions && (
        <View style={styles.remarks}>
          {prompts
            .map((prompt) => describePrompt(t, prompt))
            .map((text) => (
              <Remark key={text} icon="create-outline" text={text} />
            ))}
          {unconfirmedCount > 0 && (
            <Remark
              icon="help-circle-outline"
              text={t("upcoming.unconfirmed.count", { count: unconfirmedCount })}
            />
          )}
        </View>
      )}
    </Card>
  );
});

function NextDeadline({ obligation, tone, isUrgent }: NextDeadlineProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const formatDate = useFormatDate();
  const today = useToday();
  const rule = useRulesByCode().get(obligation.ruleCode);
  return (
    <Row gap={12} style={[styles.deadline, isUrgent && styles.urgentDeadline]}>
      {rule && <Disc icon={CATEGORY_ICONS[rule.category]} tone={tone} />}
      <View style={[styles.lines, styles.deadlineText]}>
        <AppText variant="smallStrong">{rule?.title[language] ?? obligation.ruleCode}</AppText>
        <View style={styles.dateLine}>
          <AppText variant="small" tone="neutral">
            {formatDate(obligation.dueDate)}
          </AppText>
          <AppText variant="smallStrong" tone={tone}>
            {describeDaysLeft(t, obligation.dueDate, today)}
          </AppText>
        </View>
      </View>
    </Row>
  );
}

function Remark({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} />
      <AppText variant="small" tone="neutral">
        {text}
      </AppText>
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, scheme }) => ({
  card: { gap: 12 },
  lines: { gap: SPACING.xs },
  deadline: { padding: 12, borderRadius: RADIUS.md, backgroundColor: colors.page },
  urgentDeadline: { backgroundColor: scheme === "light" ? colors.card : colors.page },
  deadlineText: { flex: 1 },
  dateLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  remarks: { gap: SPACING.xs },
}));
