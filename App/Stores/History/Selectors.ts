import {createSelector} from '@reduxjs/toolkit';

import type {RootState} from '..';

export const selectHistory = (state: RootState) => state.history;

/** Null outside selection mode. */
export const selectSelectedSessionIds = createSelector(
  [(state: RootState) => state.history.selection],
  (selection): ReadonlySet<string> | null => selection && new Set(selection.sessionIds),
);
