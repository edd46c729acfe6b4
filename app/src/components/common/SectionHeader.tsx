import type { ReactElement, ReactNode } from "react";
import type { Tone } from "../../constants/theme";
import { AppText } from "./AppText";
import { Row } from "./Row";

interface SectionHeaderProps {
  title: string;
  tone?: Tone;
  /** Shown at the right: a link, a count or a control. */
  children?: ReactNode;
}

export function SectionHeader({ title, tone, children }: SectionHeaderProps): ReactElement {
  return (
    <Row isWrapping isJustified>
      <AppText variant="heading" tone={tone} headingLevel={2}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}
