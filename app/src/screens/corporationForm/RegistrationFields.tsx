import type { IsoDate, Prompt, Province } from "@jalon/contract";
import { type ReactElement, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { TextLink } from "../../components/common";
import { DateField, describeFieldError } from "../../components/forms";
import { useLanguage } from "../../hooks/useLanguage";
import { useToday } from "../../hooks/useToday";
import { describePrompt } from "../../utils/deadlineText";
import type { ProfileValues } from "./profileValues";
import { ProvinceChips } from "./ProvinceChips";
import { getProvinceOptions } from "./provinceOptions";
import { useProfileField, useProfileValues } from "./useProfileForm";

/** One date per extra-provincial registration, and an optional one for each province that `prompts` asks about. */
export function RegistrationFields({ prompts }: { prompts: Prompt[] }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday();
  const { jurisdiction: homeJurisdiction } = useProfileValues();
  const { value: registrations, onChange, submitCount } = useProfileField("registrations");
  const { errors } = useFormState<ProfileValues>({ name: "registrations" });
  const [isChoosing, setIsChoosing] = useState(false);

  const findIndex = (province: Province): number =>
    registrations.findIndex(({ jurisdiction }) => jurisdiction === province);
  const isShown = (province: Province): boolean =>
    findIndex(province) >= 0 ||
    prompts.some((prompt) => prompt.kind === "registration_date" && prompt.jurisdiction === province);
  const omitProvince = (province: Province): ProfileValues["registrations"] =>
    registrations.filter(({ jurisdiction }) => jurisdiction !== province);
  const setDate = (province: Province, date: IsoDate | null): void =>
    onChange([...omitProvince(province), { jurisdiction: province, date }]);

  const addProvince = (province: Province): void => {
    setIsChoosing(false);
    setDate(province, null);
  };

  const renderDateField = (province: Province): ReactElement => {
    const index = findIndex(province);
    const registration = registrations[index];
    const error = errors.registrations?.[index]?.date;
    return (
      <View key={province}>
        <DateField
          label={describePrompt(t, { kind: "registration_date", jurisdiction: province })}
          hint={t("profile.hints.registrations")}
          isRequired={registration !== undefined}
          maxDate={today}
          value={registration?.date}
          onChange={(date) => setDate(province, date)}
          error={error && describeFieldError(error, language)}
          submitCount={submitCount}
        />
        {registration && (
          <TextLink
            label={t("profile.removeRegistration")}
            onPress={() => onChange(omitProvince(province))}
          />
        )}
      </View>
    );
  };

  const provinceOptions = getProvinceOptions(language);
  return (
    <>
      {provinceOptions
        .map(({ value }) => value)
        .filter(isShown)
        .map(renderDateField)}
      <View>
        <TextLink
          label={t("profile.addRegistration")}
          icon={isChoosing ? "chevron-up" : "chevron-down"}
          onPress={() => setIsChoosing(!isChoosing)}
        />
        {isChoosing && (
          <ProvinceChips
            options={provinceOptions.filter(({ value }) => value !== homeJurisdiction && !isShown(value))}
            selected={[]}
            onToggle={addProvince}
          />
        )}
      </View>
    </>
  );
}
