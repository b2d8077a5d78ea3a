import {createReducer} from '@reduxjs/toolkit';

import {discardDraft, replaceDrafts, setSendStatus, updateDraft} from './Actions';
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
    .addCase(replaceDrafts, (_state, {payload}) => ({...initialDraftsState, draftsByKey: payload}))
    .addCase(setSendStatus, (state, {payload: {draftKey, ...sendStatus}}) => {
      state.sendStatusByKey[draftKey] = sendStatus;
    }),
);
