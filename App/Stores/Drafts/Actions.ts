import {createAction, nanoid} from '@reduxjs/toolkit';

import type {Draft, DraftsByKey} from '../../Models/Draft';
import type {SendStatus} from './InitialState';

export const updateDraft = createAction('drafts/updateDraft', (draftKey: string, draft: Draft) => ({
  payload: {draftKey, draft: {...draft, idempotencyKey: nanoid()}},
}));
export const discardDraft = createAction<string>('drafts/discardDraft');
/** Removes every draft but the one with this key from the store, and none from the database. */
export const retainDraft = createAction<string | null>('drafts/retainDraft');
export const restoreDrafts = createAction<DraftsByKey>('drafts/restoreDrafts');
/** The payload is the ID of the edited post, or undefined for a new one. */
export const submitPostDraft = createAction<string | undefined>('drafts/submitPostDraft');
export const submitCommentDraft = createAction<string>('drafts/submitCommentDraft');
export const setSendStatus = createAction<SendStatus & {draftKey: string}>('drafts/setSendStatus');
export const requestCompose = createAction('drafts/requestCompose');
