import type {SettingsState} from '../../App/Stores/Settings/InitialState';

export const PERSISTED_SETTINGS_KEY = 'persist:settings';

/** Returns the stored form of redux-persist: a JSON object whose values are JSON text. */
export function mergePersistedSettings(settings: Partial<SettingsState> = {}, storedJson = '{}') {
  const entries = Object.entries({hasCompletedOnboarding: true, ...settings});
  const encodedSettings = Object.fromEntries(entries.map(([name, value]) => [name, JSON.stringify(value)]));
  return JSON.stringify({...JSON.parse(storedJson), ...encodedSettings});
}
