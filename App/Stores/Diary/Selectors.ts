import type {RootState} from '..';

export const selectDiary = (state: RootState) => state.diary;
export const selectIsWritingDiary = (state: RootState) => state.diary.isWriting;
