import type {RootState} from '..';
import type {SettingsState} from './InitialState';

export const selectSettings = (state: RootState): SettingsState => state.settings;
