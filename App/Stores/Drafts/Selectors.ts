import type {RootState} from '..';
import {getPostDraftKey, type Draft} from '../../Models/Draft';
import type {SendStatus} from './InitialState';

const IDLE_SEND_STATUS: SendStatus = {isSending: false, errorMessage: null};

export const selectDrafts = (state: RootState) => state.drafts.draftsByKey;

export const selectDraft = (state: RootState, draftKey: string): Draft | undefined => selectDrafts(state)[draftKey];

export const selectSendStatus = (state: RootState, draftKey: string) =>
  state.drafts.sendStatusByKey[draftKey] ?? IDLE_SEND_STATUS;

export function selectHasUnfinishedPost(state: RootState): boolean {
  const draft = selectDraft(state, getPostDraftKey());
  return Boolean(draft?.title.trim() || draft?.body.trim());
}
