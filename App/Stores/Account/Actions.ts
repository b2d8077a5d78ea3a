import {createAction} from '@reduxjs/toolkit';

import type {Account} from '../../../core/contracts/auth';
import type {IdentityProvider} from '../../../core/contracts/enums';
import type {GuestDataCounts} from '../../Services/Storage/GuestTransfer';
import type {AccountOperation} from './InitialState';

export const requestSignIn = createAction<IdentityProvider>('account/requestSignIn');
export const requestGuestMove = createAction('account/requestGuestMove');
export const requestSignOut = createAction('account/requestSignOut');
export const requestTokenRevocation = createAction('account/requestTokenRevocation');
export const requestAccountDeletion = createAction('account/requestAccountDeletion');
export const openAccountDialog = createAction<AccountOperation>('account/openAccountDialog');
export const closeAccountDialog = createAction('account/closeAccountDialog');

export const setAccount = createAction<Account | null>('account/setAccount');
export const setRunningOperation = createAction<AccountOperation | null>('account/setRunningOperation');
export const setAccountError = createAction<string>('account/setAccountError');
export const setGuestDataCounts = createAction<GuestDataCounts | null>('account/setGuestDataCounts');
export const setGuestMoveProgress = createAction<number>('account/setGuestMoveProgress');
