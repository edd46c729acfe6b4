import type { ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { openUrl } from "../../services/openUrl";
import { TextLink } from "./TextLink";

interface ExternalLinkProps {
  label: string;
  url: string;
  style?: StyleProp<ViewStyle>;
}

export function ExternalLink({ label, url, style }: ExternalLinkProps): ReactElement {
  return <TextLink label={label} icon="open-outline" onPress={() => void openUrl(url)} style={style} />;
}
