import {createAction} from '@reduxjs/toolkit';

import type {AudioMode, LiveReading, NightPlan} from '../../Models/Measurement';
import type {CalibrationSetting} from '../../Models/DeviceCalibration';
import type {LocationStatus, MeasurementStatus, RecordingStatus} from './InitialState';

export const startMeasurement = createAction('measurement/startMeasurement');
export const startNight = createAction<{endsAt: number; audioMode: AudioMode}>('measurement/startNight');
export const stopMeasurement = createAction('measurement/stopMeasurement');
export const retrySave = createAction('measurement/retrySave');
export const discardUnsavedSessions = createAction('measurement/discardUnsavedSessions');
export const setNote = createAction<string>('measurement/setNote');
export const setShouldShare = createAction<boolean>('measurement/setShouldShare');
export const setSpectrumVisible = createAction<boolean>('measurement/setSpectrumVisible');

export const setMeasurementStatus = createAction<MeasurementStatus>('measurement/setMeasurementStatus');
export const setRunDetails = createAction<{
  accountScope: string;
  night: NightPlan | null;
  calibration: CalibrationSetting;
}>('measurement/setRunDetails');
export const setReading = createAction<LiveReading>('measurement/setReading');
export const setSpectrum = createAction<readonly number[]>('measurement/setSpectrum');
export const setRecordingStatus = createAction<RecordingStatus>('measurement/setRecordingStatus');
export const setLocationStatus = createAction<LocationStatus>('measurement/setLocationStatus');
export const setCheckpointFailed = createAction<boolean>('measurement/setCheckpointFailed');
