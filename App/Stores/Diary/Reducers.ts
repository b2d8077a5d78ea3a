import {createReducer, isAnyOf} from '@reduxjs/toolkit';

import {extendList, markListFailed, markListLoading} from '../../Models/LocalList';
import {
  finishDiaryWrite,
  loadDiary,
  loadNextDiaryPage,
  requestDiaryEntryDeletion,
  setDiaryEntries,
  setDiaryFailure,
  submitDiaryEntry,
} from './Actions';
import {initialDiaryState} from './InitialState';

export const diaryReducer = createReducer(initialDiaryState, builder =>
  builder
    .addCase(loadDiary, markListLoading)
    .addCase(loadNextDiaryPage, extendList)
    .addCase(setDiaryFailure, markListFailed)
    .addCase(setDiaryEntries, (state, {payload}) => {
      state.status = 'ready';
      state.items = payload;
    })
    .addCase(finishDiaryWrite, state => {
      state.isWriting = false;
    })
    .addMatcher(isAnyOf(submitDiaryEntry, requestDiaryEntryDeletion), state => {
      state.isWriting = true;
    }),
);
