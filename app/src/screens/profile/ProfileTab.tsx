import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText, Button, Row, ScrollContent, SettingsGroup, SettingsRow } from "../../components/common";
import { SPACING } from "../../constants/theme";
import { useLanguage } from "../../hooks/useLanguage";
import { useRuleTitle } from "../../hooks/useRuleTitle";
import type { CorporationTabProps } from "../corporation/CorporationDetailScreen";
import { useCorporationActions } from "../corporation/useCorporationActions";
import { ProfileFactList } from "./ProfileFactList";
import { getIdentityFacts, getTaxFacts } from "./profileFacts";
import { RegenerateFeedDialog } from "./RegenerateFeedDialog";

export function ProfileTab({ calendar, onRefresh }: CorporationTabProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const getRuleTitle = useRuleTitle();
  const { id, archived, delegatedRules } = calendar.corporation;
  const { setArchived, setDelegated, isDisabled } = useCorporationActions(id);
  const [isFeedDialogOpen, setIsFeedDialogOpen] = useState(false);

  const renderDelegatedRule = (ruleCode: string): ReactElement => (
    <Row key={ruleCode} isWrapping isJustified style={styles.delegatedRule}>
      <AppText>{getRuleTitle(ruleCode)}</AppText>
      <Button
        label={t("corporation.delegation.takeBack")}
        accessibilityLabel={`${t("corporation.delegation.takeBack")}, ${getRuleTitle(ruleCode)}`}
        icon="arrow-undo-outline"
        variant="tinted"
        size="small"
        disabled={isDisabled}
        onPress={() => setDelegated(ruleCode, false)}
      />
    </Row>
  );

  return (
    <ScrollContent onRefresh={onRefresh}>
      <Button
        label={t("corporation.edit")}
        icon="create-outline"
        disabled={isDisabled}
        onPress={() => navigation.navigate("CorporationEdit", { id })}
      />
      <SettingsGroup title={t("profile.sections.identity")}>
        <ProfileFactList facts={getIdentityFacts(t, language, calendar.corporation)} />
      </SettingsGroup>
      <SettingsGroup title={t("profile.taxFacts")}>
        <ProfileFactList facts={getTaxFacts(t, language, calendar)} />
      </SettingsGroup>
      {delegatedRules.length > 0 && (
        <SettingsGroup title={t("corporation.delegation.title")}>
          {delegatedRules.map(renderDelegatedRule)}
        </SettingsGroup>
      )}
      <SettingsGroup>
        <SettingsRow
          icon="link-outline"
          label={t("corporation.feed.action")}
          hint={t("corporation.feed.hint")}
          disabled={isDisabled}
          onPress={() => setIsFeedDialogOpen(true)}
        />
        <SettingsRow
          icon="archive-outline"
          tone="neutral"
          label={t(archived ? "corporation.archive.restore" : "corporation.archive.action")}
          hint={t(archived ? "corporation.archive.restoreHint" : "corporation.archive.hint")}
          disabled={isDisabled}
          onPress={() => setArchived(!archived)}
        />
      </SettingsGroup>
      {isFeedDialogOpen && (
        <RegenerateFeedDialog corporationId={id} onClose={() => setIsFeedDialogOpen(false)} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  delegatedRule: { paddingVertical: SPACING.sm },
});
