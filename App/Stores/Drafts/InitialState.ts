import type {DraftsByKey} from '../../Models/Draft';

export interface SendStatus {
  isSending: boolean;
  errorMessage: string | null;
}

interface DraftsState {
  draftsByKey: DraftsByKey;
  sendStatusByKey: Partial<Record<string, SendStatus>>;
}

export const initialDraftsState: DraftsState = {draftsByKey: {}, sendStatusByKey: {}};
