import { formatDate, getTorontoDate } from "@jalon/contract";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { useTheme } from "../../hooks/useTheme";
import { Button, IconButton, Row, Touchable } from "../common";
import type { DateFieldProps } from "./DateField";
import { InputBox, PickerValue } from "./InputBox";
import { fromPickerDate, toPickerDate } from "./pickerDate";

const LAST_HOUR = 23;

/** Opens the system dialog on Android, and an inline wheel on iOS, where it must also work inside a modal. */
export function NativeDateInput({
  label,
  error,
  isRequired,
  value,
  onChange,
  maxDate,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { scheme } = useTheme();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const text = value ? formatDate(value, language, { month: "long" }) : undefined;
  const shownDate = value ?? maxDate ?? getTorontoDate(new Date());
  const pickerProps = {
    mode: "date",
    value: toPickerDate(shownDate),
    maximumDate: maxDate ? toPickerDate(maxDate, LAST_HOUR) : undefined,
    onValueChange: (_event: unknown, pickerDate: Date) => onChange(fromPickerDate(pickerDate)),
  } as const;

  const openPicker = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === "android") DateTimePickerAndroid.open(pickerProps);
    else setIsWheelOpen(!isWheelOpen);
  };

  // The wheel reports only changes, so this is how its initial date is chosen.
  const confirmShownDate = (): void => {
    onChange(shownDate);
    setIsWheelOpen(false);
  };

  return (
    <>
      <Row gap={0}>
        <Touchable
          aria-label={label}
          aria-valuetext={text ?? t("kit.chooseDate")}
          onPress={openPicker}
          style={styles.trigger}
        >
          <InputBox icon="calendar-outline" hasError={error !== undefined} isFocused={isWheelOpen}>
            <PickerValue text={text} placeholder={t("kit.chooseDate")} />
          </InputBox>
        </Touchable>
        {text !== undefined && !isRequired && (
          <IconButton icon="close-circle-outline" label={t("kit.clearDate")} onPress={() => onChange(null)} />
        )}
      </Row>
      {isWheelOpen && (
        <>
          <DateTimePicker
            {...pickerProps}
            display="spinner"
            locale={`${language}-CA`}
            themeVariant={scheme}
            style={styles.wheel}
          />
          <Button label={t("kit.done")} variant="tinted" size="small" onPress={confirmShownDate} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trigger: { flex: 1 },
  wheel: { alignSelf: "center" },
});
