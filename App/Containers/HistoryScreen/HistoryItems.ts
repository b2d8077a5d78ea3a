import {formatDay, formatNightTitle} from '../../Helpers/SessionFormatting';
import {getLocalDayNumber} from '../../../core/report/localTime';
import type {Session} from '../../Models/Session';

export type HistoryItem = {key: string} & (
  | {type: 'day'; title: string}
  | {type: 'night'; title: string; nightId: string; sessions: Session[]}
  | {type: 'session'; session: Session}
);

const getGroupKey = (session: Session) => session.nightId ?? getLocalDayNumber(session);

function createGroupHeader(sessions: Session[]): HistoryItem {
  const [newestSession] = sessions;
  const {id, nightId, startedAt, utcOffsetMinutes} = newestSession;
  const key = `header:${id}`;
  return nightId
    ? {key, type: 'night', nightId, sessions, title: formatNightTitle(sessions[sessions.length - 1], newestSession)}
    : {key, type: 'day', title: formatDay(startedAt, utcOffsetMinutes)};
}

/** Puts a header before each run of sessions from one night or one local day. `sessions` is newest first. */
export function buildHistoryItems(sessions: Session[]): HistoryItem[] {
  const groups: Session[][] = [];
  for (const session of sessions) {
    const group = groups[groups.length - 1];
    if (group && getGroupKey(group[0]) === getGroupKey(session)) group.push(session);
    else groups.push([session]);
  }
  return groups.flatMap(group => [
    createGroupHeader(group),
    ...group.map(session => ({key: session.id, type: 'session' as const, session})),
  ]);
}
