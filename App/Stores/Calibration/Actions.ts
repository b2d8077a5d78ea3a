import {createAction} from '@reduxjs/toolkit';

import type {CalibrationSetting} from '../../Models/DeviceCalibration';
import type {Comparison} from './InitialState';

export const changeCalibration = createAction<CalibrationSetting>('calibration/changeCalibration');
export const setCalibration = createAction<CalibrationSetting>('calibration/setCalibration');
export const startComparison = createAction('calibration/startComparison');
export const resetComparison = createAction('calibration/resetComparison');
export const setComparison = createAction<Comparison>('calibration/setComparison');
