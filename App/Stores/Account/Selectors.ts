import type {RootState} from '..';

export const selectAccountState = (state: RootState) => state.account;

/** Null for a guest. Changes in the same action as the account scope. */
export const selectAccount = ({account: {account}, runtime}: RootState) =>
  account?.hashedUserId === runtime.accountScope ? account : null;

export const selectIsSignedIn = (state: RootState) => selectAccount(state) !== null;
export const selectIsModerator = (state: RootState) => selectAccount(state)?.role === 'moderator';
