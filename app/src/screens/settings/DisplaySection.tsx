import { type User } from "@jalon/contract";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl, SettingsGroup, SettingsRow } from "../../components/common";
import { useIsOnline } from "../../hooks/useAccount";
import { useAppDispatch, useAppSelector } from "../../hooks/useStore";
import { LANGUAGE_OPTIONS } from "../../locales/i18n";
import { preferencesChanged } from "../../store";
import type { LanguagePreference, ThemePreference } from "../../store/preferencesSlice";
import { useSettings } from "./useSettings";

const THEME_PREFERENCES: ThemePreference[] = ["system", "light", "dark"];

export function DisplaySection({ user }: { user: User | null }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector((state) => state.preferences);
  return (
    <SettingsGroup title={t("settings.display.title")}>
      <SettingsRow
        icon="language-outline"
        label={t("settings.display.language")}
        hint={t("settings.display.languageHint")}
      >
        <SegmentedControl<LanguagePreference>
          label={t("settings.display.language")}
          options={[{ value: "device", label: t("settings.display.deviceLanguage") }, ...LANGUAGE_OPTIONS]}
          value={preferences.language}
          onChange={(language) => dispatch(preferencesChanged({ language }))}
        />
      </SettingsRow>
      {user && <CitationLanguageRow user={user} />}
      <SettingsRow icon="contrast-outline" label={t("settings.display.theme")}>
        <SegmentedControl
          label={t("settings.display.theme")}
          options={THEME_PREFERENCES.map((value) => ({
            value,
            label: t(`settings.display.themes.${value}`),
          }))}
          value={preferences.theme}
          onChange={(theme) => dispatch(preferencesChanged({ theme }))}
        />
      </SettingsRow>
    </SettingsGroup>
  );
}

function CitationLanguageRow({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { settings, saveSettings } = useSettings(user);
  return (
    <SettingsRow
      icon="book-outline"
      label={t("settings.display.citationLanguage")}
      hint={t("settings.display.citationLanguageHint")}
    >
      <SegmentedControl
        label={t("settings.display.citationLanguage")}
        options={LANGUAGE_OPTIONS}
        value={settings.citationLang}
        disabled={!isOnline}
        onChange={(citationLang) => saveSettings({ citationLang })}
      />
    </SettingsRow>
  );
}
