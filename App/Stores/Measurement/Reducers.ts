import {createReducer} from '@reduxjs/toolkit';

import {setAccountScope} from '../Runtime/Actions';
import {
  setCheckpointFailed,
  setLocationStatus,
  setMeasurementStatus,
  setNote,
  setReading,
  setRecordingStatus,
  setRunDetails,
  setShouldShare,
  setSpectrum,
  setSpectrumVisible,
  stopMeasurement,
} from './Actions';
import {CAPTURING_STATUSES, initialMeasurementState} from './InitialState';

export const measurementReducer = createReducer(initialMeasurementState, builder =>
  builder
    .addCase(setMeasurementStatus, (state, {payload: status}) => {
      if (status !== 'idle') return {...state, status};
      const {note, shouldShare, isSpectrumVisible} = state;
      return {...initialMeasurementState, note, shouldShare, isSpectrumVisible};
    })
    .addCase(stopMeasurement, state =>
      CAPTURING_STATUSES.includes(state.status) ? {...state, status: 'saving'} : state,
    )
    .addCase(setRunDetails, (state, {payload}) => ({...state, ...payload}))
    .addCase(setReading, (state, {payload: reading}) => ({...state, reading}))
    .addCase(setSpectrum, (state, {payload: spectrumDb}) => ({...state, spectrumDb}))
    .addCase(setSpectrumVisible, (state, {payload: isSpectrumVisible}) => ({
      ...state,
      isSpectrumVisible,
      spectrumDb: null,
    }))
    .addCase(setRecordingStatus, (state, {payload: recordingStatus}) => ({...state, recordingStatus}))
    .addCase(setLocationStatus, (state, {payload: locationStatus}) => ({...state, locationStatus}))
    .addCase(setCheckpointFailed, (state, {payload: hasCheckpointFailed}) => ({...state, hasCheckpointFailed}))
    .addCase(setNote, (state, {payload: note}) => ({...state, note}))
    .addCase(setShouldShare, (state, {payload: shouldShare}) => ({...state, shouldShare}))
    // Consent to share belongs to the account that gave it.
    .addCase(setAccountScope, state => ({...state, shouldShare: false})),
);
