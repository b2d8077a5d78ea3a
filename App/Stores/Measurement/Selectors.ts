import type {RootState} from '..';

const NO_LEVELS: readonly number[] = [];

export const selectMeasurementStatus = (state: RootState) => state.measurement.status;
/** True while the microphone is in use or about to be. */
export const selectIsMeasuring = ({measurement: {status}}: RootState) =>
  status === 'starting' || status === 'measuring' || status === 'resuming';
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
