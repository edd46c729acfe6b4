import type { ReactElement } from "react";
import { openUrl } from "../../services/openUrl";
import { TextLink } from "./TextLink";

interface ExternalLinkProps {
  label: string;
  url: string;
}

export function ExternalLink({ label, url }: ExternalLinkProps): ReactElement {
  return <TextLink label={label} icon="open-outline" onPress={() => void openUrl(url)} />;
}
