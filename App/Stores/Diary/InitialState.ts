import type {DiaryEntry} from '../../Models/DiaryEntry';
import {createLocalList, type LocalList} from '../../Models/LocalList';

interface DiaryState extends LocalList<DiaryEntry> {
  isWriting: boolean;
}

export const initialDiaryState: DiaryState = {...createLocalList<DiaryEntry>(), isWriting: false};
