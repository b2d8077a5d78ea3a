import type {RootState} from '..';
import type {ModerationList} from '../../../core/contracts/community';

export const selectModerationItems = (state: RootState, list: ModerationList) => state.moderation.lists[list];
export const selectPendingActions = (state: RootState) => state.moderation.pendingActionByTargetId;
export const selectBlockedAuthors = (state: RootState) => state.moderation.blockedAuthors;
