import {createAction} from '@reduxjs/toolkit';

import type {BlockedAuthor, ModerationAction, ModerationItem, ModerationList} from '../../../core/contracts/community';
import type {PageEvent, PageLoadMode} from '../../Models/PagedList';

export const requestModerationPage = createAction<{list: ModerationList; mode: PageLoadMode}>(
  'moderation/requestModerationPage',
);
export const applyModerationEvent = createAction<{list: ModerationList; event: PageEvent<ModerationItem>}>(
  'moderation/applyModerationEvent',
);
export const requestDecision = createAction<{targetId: string; action: ModerationAction}>('moderation/requestDecision');
export const finishDecision = createAction<{targetId: string; isResolved: boolean}>('moderation/finishDecision');

export const requestBlockedAuthorPage = createAction<PageLoadMode>('moderation/requestBlockedAuthorPage');
export const applyBlockedAuthorEvent = createAction<PageEvent<BlockedAuthor>>('moderation/applyBlockedAuthorEvent');
export const requestUnblock = createAction<string>('moderation/requestUnblock');
export const removeBlockedAuthor = createAction<string>('moderation/removeBlockedAuthor');
