import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as valibot from 'valibot';

import type { Language } from '@/locales';

import type { PersistedFormat } from './persistence';

const settingsSchema = valibot.object({
  language: valibot.picklist(['system', 'ja', 'en']),
  appearance: valibot.picklist(['system', 'light', 'dark']),
});

export type SettingsState = valibot.InferOutput<typeof settingsSchema>;
export type LanguageSetting = SettingsState['language'];
export type AppearanceSetting = SettingsState['appearance'];

export const settingsFormat: PersistedFormat<SettingsState> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
};

const initialState: SettingsState = { language: 'system', appearance: 'system' };

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    languageChanged(state, action: PayloadAction<LanguageSetting>) {
      state.language = action.payload;
    },
    appearanceChanged(state, action: PayloadAction<AppearanceSetting>) {
      state.appearance = action.payload;
    },
  },
});

export const { languageChanged, appearanceChanged } = settingsSlice.actions;
export const settingsReducer = settingsSlice.reducer;

export function selectLanguage(state: {
  settings: SettingsState;
  device: { systemLanguage: Language };
}): Language {
  return state.settings.language === 'system'
    ? state.device.systemLanguage
    : state.settings.language;
}
