import {createAction} from '@reduxjs/toolkit';

import type {DiaryEntry, NewDiaryEntry} from '../../Models/DiaryEntry';

export const loadDiary = createAction('diary/loadDiary');
export const loadNextDiaryPage = createAction('diary/loadNextDiaryPage');
export const setDiaryEntries = createAction<DiaryEntry[]>('diary/setDiaryEntries');
export const setDiaryFailure = createAction('diary/setDiaryFailure');

/** Without an `id`, creates the entry. Closes the form once it is stored. */
export const submitDiaryEntry = createAction<{id?: string; fields: NewDiaryEntry}>('diary/submitDiaryEntry');
export const requestDiaryEntryDeletion = createAction<string>('diary/requestDiaryEntryDeletion');
export const finishDiaryWrite = createAction('diary/finishDiaryWrite');
/** Sets or clears "That was me" for the entry's time range, according to its `isExcluded`. */
export const requestExclusionChange = createAction<NewDiaryEntry>('diary/requestExclusionChange');
