import type {Account} from '../../../core/contracts/auth';
import type {GuestDataCounts} from '../../Services/Storage/GuestTransfer';

export type AccountOperation = 'signIn' | 'guestMove' | 'signOut' | 'deletion';

interface AccountState {
  account: Account | null;
  /** The operation whose dialog is open. */
  dialog: AccountOperation | null;
  runningOperation: AccountOperation | null;
  /** Shown in the open dialog. */
  errorMessage: string | null;
  /** Null when the guest scope holds nothing to move. */
  guestDataCounts: GuestDataCounts | null;
  /** 0 to 1. */
  guestMoveProgress: number;
}

export const initialAccountState: AccountState = {
  account: null,
  dialog: null,
  runningOperation: null,
  errorMessage: null,
  guestDataCounts: null,
  guestMoveProgress: 0,
};
