import { type Language, resolveLanguage } from '@domain/language';
import type { Observable } from '@legendapp/state';
import type { i18n as I18n } from 'i18next';

import { createI18n } from '@/i18n/i18n';
import type { TaskScope } from '@/lib/tasks/task-scope';
import type { AppearanceMode } from '@/platform/appearance/appearance';
import type { DeviceServices } from '@/platform/services';

import { createPersistedObservable } from '../shared/persisted-observable';

/** The settings of the device. They apply before sign-in and stay after sign-out. */
export interface PreferencesStore {
  i18n: I18n;
  appearanceMode$: Observable<AppearanceMode>;
  /** Null until the user selects a language. */
  selectedLanguage$: Observable<Language | null>;
  /** Returns the selected language, or else the device's. */
  getLanguage: () => Language;
}

export function createPreferencesStore(
  { appearance, locale, storage }: DeviceServices,
  tasks: TaskScope,
): PreferencesStore {
  const selectedLanguage$ = createPersistedObservable<Language | null>(storage, 'language', null);
  const getLanguage = (): Language =>
    selectedLanguage$.get() ?? resolveLanguage(locale.languageTag);

  const i18n = createI18n(getLanguage());
  selectedLanguage$.onChange(() => tasks.run(() => i18n.changeLanguage(getLanguage())));

  const appearanceMode$ = createPersistedObservable<AppearanceMode>(
    storage,
    'appearance',
    'system',
  );
  appearance.applyMode(appearanceMode$.peek());
  appearanceMode$.onChange(({ value }) => appearance.applyMode(value));

  return { i18n, appearanceMode$, selectedLanguage$, getLanguage };
}
