import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { Button } from "../../components/common";
import { useToday } from "../../hooks/useToday";
import { useWriteAction } from "../../hooks/useWriteAction";
import { downloadFile } from "../../services/files";
import { type DownloadKind, spreadsheetService } from "../../services/spreadsheetService";

interface DownloadButtonProps {
  kind: DownloadKind;
  label: string;
  style: StyleProp<ViewStyle>;
}

export function DownloadButton({ kind, label, style }: DownloadButtonProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { runWrite, isBusy, isDisabled } = useWriteAction();

  async function saveFile(): Promise<void> {
    downloadFile(
      t(`spreadsheets.fileNames.${kind}`, { date: today }),
      await spreadsheetService.fetchFile(kind),
    );
  }

  return (
    <Button
      label={label}
      icon="download-outline"
      variant="tinted"
      isBusy={isBusy}
      disabled={isDisabled}
      onPress={() => runWrite(saveFile)}
      style={style}
    />
  );
}
