import type {BlockedAuthor, ModerationAction, ModerationItem, ModerationList} from '../../../core/contracts/community';
import {EMPTY_PAGED_LIST, type PagedList} from '../../Models/PagedList';

interface ModerationState {
  lists: Record<ModerationList, PagedList<ModerationItem>>;
  pendingActionByTargetId: Partial<Record<string, ModerationAction>>;
  blockedAuthors: PagedList<BlockedAuthor>;
}

export const initialModerationState: ModerationState = {
  lists: {queue: EMPTY_PAGED_LIST, hidden: EMPTY_PAGED_LIST},
  pendingActionByTargetId: {},
  blockedAuthors: EMPTY_PAGED_LIST,
};
