import {findMaxDb} from '../acoustics/eventLabels';
import type {SecondRange} from '../acoustics/events';
import {getSecondRange, hasOverlap} from '../acoustics/secondRanges';
import type {DiaryRow, ReportDiaryEntry, ReportEvent, ReportSession} from './reportTypes';

/** Like an event, an entry takes its maximum from every session that it overlaps. */
export function createDiaryAggregator(sessions: readonly ReportSession[], entries: readonly ReportDiaryEntry[]) {
  const sessionIds = new Set(sessions.map(session => session.id));
  const measuredRows = entries
    .filter(({sessionId, isExcluded}) => sessionId && sessionIds.has(sessionId) && !isExcluded)
    .map(entry => ({...entry, maxDb: 0}));

  return {
    addSession(session: ReportSession, lafmax: Int16Array, includedRanges: readonly SecondRange[]) {
      for (const row of measuredRows) {
        if (!hasOverlap(session, row)) continue;
        const {startSec, endSec} = getSecondRange(session, row);
        for (const range of includedRanges) {
          const maxDb = findMaxDb(lafmax, Math.max(startSec, range.startSec), Math.min(endSec, range.endSec));
          row.maxDb = Math.max(row.maxDb, maxDb);
        }
      }
    },

    /** The user's entries, then those of `events` that no entry among them describes. */
    getRows(events: readonly ReportEvent[]): DiaryRow[] {
      const printedIds = new Set<string | null>(measuredRows.map(row => row.id));
      return [
        ...entries
          .filter(entry => entry.kind === 'unmeasured' && !entry.isExcluded)
          .map(entry => ({...entry, maxDb: null})),
        ...measuredRows.filter(row => row.maxDb > 0),
        ...events.filter(event => !printedIds.has(event.entryId)).map(event => ({...event, note: '', createdAt: null})),
      ];
    },
  };
}
