import type {Session} from '../../Models/Session';
import type {SessionFilter} from '../../Services/Storage/SessionQueries';
import {createLocalList, type LocalList} from '../../Models/LocalList';

export interface HistorySelection {
  sessionIds: string[];
  /** The number of sessions that match the filter, loaded or not. Null until "Select all" has counted them. */
  matchCount: number | null;
}

interface HistoryState extends LocalList<Session> {
  filter: SessionFilter;
  /** Null outside selection mode. */
  selection: HistorySelection | null;
}

export const initialHistoryState: HistoryState = {...createLocalList<Session>(), filter: {}, selection: null};
