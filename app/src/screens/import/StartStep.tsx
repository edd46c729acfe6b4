import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import {
  AppText,
  Button,
  Card,
  DividedList,
  FactRow,
  Notice,
  Row,
  ScrollContent,
  Stack,
} from "../../components/common";
import { useIsOnline } from "../../hooks/useAccount";
import { DownloadButton } from "./DownloadButton";
import type { Failure } from "./useImport";

const REQUIRED_COLUMNS = ["legalName", "jurisdiction", "incorporationDate", "yearEnd"] as const;

interface StartStepProps {
  failure: Failure | undefined;
  onChooseFile: () => void;
}

export function StartStep({ failure, onChooseFile }: StartStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ScrollContent>
      <Card title={t("spreadsheets.importList")}>
        <AppText variant="small" tone="neutral">
          {t("spreadsheets.introduction")}{" "}
          {t("spreadsheets.limits", { rowCount: MAX_IMPORT_ROWS, megabytes: MAX_IMPORT_MEGABYTES })}
        </AppText>
        {failure && <Notice role="alert" tone="danger" icon="alert-circle-outline" {...failure} />}
        <Row isWrapping>
          <Button
            label={t("spreadsheets.chooseFile")}
            icon="cloud-upload-outline"
            disabled={!isOnline}
            onPress={onChooseFile}
            style={styles.button}
          />
          <DownloadButton kind="template" label={t("spreadsheets.downloadTemplate")} style={styles.button} />
        </Row>
        <Stack>
          <AppText variant="bodyStrong" headingLevel={3}>
            {t("spreadsheets.columns.title")}
          </AppText>
          <DividedList>
            {REQUIRED_COLUMNS.map((column) => (
              <FactRow
                key={column}
                label={t(`profile.labels.${column}`)}
                value={t(`spreadsheets.columns.examples.${column}`)}
              />
            ))}
          </DividedList>
          <AppText variant="caption" tone="neutral">
            {t("spreadsheets.columns.hint")}
          </AppText>
        </Stack>
      </Card>
      <Card title={t("spreadsheets.export.title")}>
        <AppText variant="small" tone="neutral">
          {t("spreadsheets.export.hint")}
        </AppText>
        <Row isWrapping>
          <DownloadButton
            kind="corporations"
            label={t("spreadsheets.export.corporations")}
            style={styles.button}
          />
          <DownloadButton kind="deadlines" label={t("spreadsheets.export.deadlines")} style={styles.button} />
        </Row>
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 220 },
});
