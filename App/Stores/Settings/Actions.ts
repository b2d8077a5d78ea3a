import {createAction, type Action} from '@reduxjs/toolkit';

import type {SettingsState} from './InitialState';

export const updateSettings = createAction<Partial<SettingsState>>('settings/updateSettings');

/** Whether `action` is an updateSettings that sets `name`. */
export const isSettingUpdate = (action: Action, name: keyof SettingsState): boolean =>
  updateSettings.match(action) && name in action.payload;
