import type {RootState} from '..';

export const selectCalibration = (state: RootState) => state.calibration.setting;
export const selectComparison = (state: RootState) => state.calibration.comparison;
