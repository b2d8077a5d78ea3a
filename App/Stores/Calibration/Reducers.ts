import {createReducer, isAnyOf} from '@reduxjs/toolkit';

import {changeCalibration, resetComparison, setCalibration, setComparison} from './Actions';
import {initialCalibrationState} from './InitialState';

export const calibrationReducer = createReducer(initialCalibrationState, builder =>
  builder
    .addCase(setComparison, (state, {payload: comparison}) => ({...state, comparison}))
    .addCase(resetComparison, state => ({...state, comparison: initialCalibrationState.comparison}))
    // A change shows before it is stored, so that quick taps on the stepper add up.
    .addMatcher(isAnyOf(changeCalibration, setCalibration), (state, {payload: setting}) => ({...state, setting})),
);
