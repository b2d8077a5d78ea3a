import type {RootState} from '..';
import {CAPTURING_STATUSES} from './InitialState';

const NO_LEVELS: readonly number[] = [];

export const selectMeasurementStatus = (state: RootState) => state.measurement.status;
/** True while the microphone is in use or about to be. */
export const selectIsMeasuring = (state: RootState) => CAPTURING_STATUSES.includes(state.measurement.status);
export const selectMeasurementScope = (state: RootState) => state.measurement.accountScope;
export const selectRunCalibration = (state: RootState) => state.measurement.calibration;
export const selectLiveLevelDb = ({measurement: {status, reading}}: RootState) =>
  status === 'measuring' && reading ? reading.levelDb : null;
export const selectNight = (state: RootState) => state.measurement.night;
export const selectReading = (state: RootState) => state.measurement.reading;
export const selectRecentLevels = (state: RootState) => state.measurement.reading?.recentLevels ?? NO_LEVELS;
export const selectHasClipped = (state: RootState) => state.measurement.reading?.hasClipped ?? false;
export const selectRecordingStatus = (state: RootState) => state.measurement.recordingStatus;
export const selectLocationStatus = (state: RootState) => state.measurement.locationStatus;
export const selectHasCheckpointFailed = (state: RootState) => state.measurement.hasCheckpointFailed;
export const selectIsSpectrumVisible = (state: RootState) => state.measurement.isSpectrumVisible;
export const selectSpectrumDb = (state: RootState) => state.measurement.spectrumDb;
export const selectNote = (state: RootState) => state.measurement.note;
export const selectShouldShare = (state: RootState) => state.measurement.shouldShare;
