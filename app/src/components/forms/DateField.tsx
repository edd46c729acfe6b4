import type { IsoDate } from "@jalon/contract";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { BrowserDateInput } from "./BrowserDateInput";
import { FieldFrame, type FieldFrameProps } from "./FieldFrame";
import { NativeDateInput } from "./NativeDateInput";

export interface DateFieldProps extends FieldFrameProps {
  value: IsoDate | null | undefined;
  /** Receives `null` when the field is cleared. */
  onChange: (date: IsoDate | null) => void;
  maxDate?: IsoDate;
}

export function DateField(props: DateFieldProps): ReactElement {
  return (
    <FieldFrame {...props}>
      {Platform.OS === "web" ? <BrowserDateInput {...props} /> : <NativeDateInput {...props} />}
    </FieldFrame>
  );
}
