import type { Language } from "@jalon/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type ThemePreference = "system" | "light" | "dark";
export type LanguagePreference = "device" | Language;
export type CorporationSortOrder = "deadline" | "name";

interface PreferencesState {
  theme: ThemePreference;
  language: LanguagePreference;
  isDisclaimerCollapsed: boolean;
  corporationSortOrder: CorporationSortOrder;
}

const initialState: PreferencesState = {
  theme: "system",
  language: "device",
  isDisclaimerCollapsed: false,
  corporationSortOrder: "deadline",
};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<PreferencesState>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
