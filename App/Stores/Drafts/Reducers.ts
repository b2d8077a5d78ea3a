import {createReducer} from '@reduxjs/toolkit';

import {discardDraft, restoreDrafts, retainDraft, setSendStatus, updateDraft} from './Actions';
import {initialDraftsState} from './InitialState';

export const draftsReducer = createReducer(initialDraftsState, builder =>
  builder
    .addCase(updateDraft, (state, {payload: {draftKey, draft}}) => {
      state.draftsByKey[draftKey] = draft;
    })
    .addCase(discardDraft, (state, {payload: draftKey}) => {
      const {[draftKey]: _discardedDraft, ...otherDrafts} = state.draftsByKey;
      state.draftsByKey = otherDrafts;
      state.sendStatusByKey[draftKey] = undefined;
    })
    .addCase(retainDraft, ({draftsByKey}, {payload: draftKey}) => ({
      ...initialDraftsState,
      draftsByKey: draftKey && draftKey in draftsByKey ? {[draftKey]: draftsByKey[draftKey]} : {},
    }))
    .addCase(restoreDrafts, (state, {payload: storedDrafts}) => {
      state.draftsByKey = {...storedDrafts, ...state.draftsByKey};
    })
    .addCase(setSendStatus, (state, {payload: {draftKey, ...sendStatus}}) => {
      state.sendStatusByKey[draftKey] = sendStatus;
    }),
);
