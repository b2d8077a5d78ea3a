import {createReducer} from '@reduxjs/toolkit';

import {getTargetId} from '../../../core/contracts/community';
import {applyPageEvent} from '../../Models/PagedList';
import {
  applyBlockedAuthorEvent,
  applyModerationEvent,
  finishDecision,
  removeBlockedAuthor,
  requestDecision,
} from './Actions';
import {initialModerationState} from './InitialState';

export const moderationReducer = createReducer(initialModerationState, builder =>
  builder
    .addCase(applyModerationEvent, ({lists}, {payload: {list, event}}) => {
      lists[list] = applyPageEvent(lists[list], event, getTargetId);
    })
    .addCase(requestDecision, (state, {payload: {targetId, action}}) => {
      state.pendingActionByTargetId[targetId] = action;
    })
    .addCase(finishDecision, (state, {payload: {targetId, isResolved}}) => {
      state.pendingActionByTargetId[targetId] = undefined;
      if (!isResolved) return;
      for (const list of Object.values(state.lists))
        list.items = list.items.filter(item => getTargetId(item) !== targetId);
    })
    .addCase(applyBlockedAuthorEvent, (state, {payload}) => {
      state.blockedAuthors = applyPageEvent(state.blockedAuthors, payload, author => author.authorHash);
    })
    .addCase(removeBlockedAuthor, ({blockedAuthors}, {payload: authorHash}) => {
      blockedAuthors.items = blockedAuthors.items.filter(author => author.authorHash !== authorHash);
    }),
);
