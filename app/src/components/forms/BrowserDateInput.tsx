import { isIsoDate } from "@jalon/contract";
import { type CSSProperties, type ReactElement, useState } from "react";
import { BROWSER_FONT_FAMILY, TYPOGRAPHY } from "../../constants/theme";
import { useFormatDate } from "../../hooks/useLanguage";
import { useTheme } from "../../hooks/useTheme";
import { AppText } from "../common";
import type { DateFieldProps } from "./DateField";
import { InputBox } from "./InputBox";

/** A browser reports a partial or impossible date as "". This value fails validation instead of passing as empty. */
const INVALID_DATE = "invalid";

/** Without a `max`, the year segment accepts six digits. */
const LATEST_DATE = "9999-12-31";

export function BrowserDateInput({
  label,
  error,
  isRequired,
  value,
  onChange,
  maxDate,
}: DateFieldProps): ReactElement {
  const { colors, scheme } = useTheme();
  const formatDate = useFormatDate();
  const [isFocused, setIsFocused] = useState(false);

  const reportValue = (input: HTMLInputElement): void => {
    const nextValue = input.validity.badInput ? INVALID_DATE : input.value || null;
    if (nextValue !== (value ?? null)) onChange(nextValue);
  };

  return (
    <>
      <InputBox hasError={error !== undefined} isFocused={isFocused}>
        <input
          type="date"
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-required={isRequired}
          max={maxDate ?? LATEST_DATE}
          value={value === INVALID_DATE ? "" : (value ?? "")}
          onChange={(event) => reportValue(event.target)}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            reportValue(event.target);
          }}
          style={{
            ...INPUT_STYLE,
            color: value || isFocused ? colors.text : colors.hint,
            colorScheme: scheme,
          }}
        />
      </InputBox>
      {/* The browser's locale sets the order of day and month, so the date is repeated in words. */}
      {value && isIsoDate(value) ? (
        <AppText variant="caption" tone="neutral">
          {formatDate(value, { month: "long" })}
        </AppText>
      ) : null}
    </>
  );
}

const INPUT_STYLE: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  padding: "0 10px 0 0",
  border: "none",
  outline: "none",
  background: "transparent",
  fontFamily: BROWSER_FONT_FAMILY,
  fontSize: TYPOGRAPHY.body.fontSize,
};
