import {createAction} from '@reduxjs/toolkit';

import type {SettingsState} from './InitialState';

export const updateSettings = createAction<Partial<SettingsState>>('settings/updateSettings');
