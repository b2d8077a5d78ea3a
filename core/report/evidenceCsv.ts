import {formatCsvHeader, formatCsvRows} from '../export/csv';
import {formatIsoTime} from '../export/isoTime';
import {findClipNumbers} from './clipCandidates';
import type {Clip, DiaryRow, ReportEvent} from './reportTypes';

const INCIDENT_COLUMNS = ['start', 'duration_sec', 'lafmax_db', 'type', 'room', 'effect', 'clip', 'session_id'];

type WriteText = (text: string) => Promise<void>;

const getIncidentCells = (incident: ReportEvent | DiaryRow, clips: readonly Clip[]) => [
  formatIsoTime(incident.startedAt, incident.utcOffsetMinutes),
  Math.round((incident.endedAt - incident.startedAt) / 1000),
  incident.maxDb,
  incident.noiseType,
  incident.room,
  incident.effect,
  findClipNumbers(clips, incident).join(' '),
  incident.sessionId,
];

export async function writeEventsCsv(events: readonly ReportEvent[], clips: readonly Clip[], write: WriteText) {
  await write(formatCsvHeader(INCIDENT_COLUMNS));
  for (const event of events) await write(formatCsvRows([getIncidentCells(event, clips)]));
}

/** Holds only what the user wrote. */
export async function writeDiaryCsv(rows: readonly DiaryRow[], clips: readonly Clip[], write: WriteText) {
  await write(formatCsvHeader([...INCIDENT_COLUMNS, 'written_at', 'note']));
  for (const row of rows) {
    if (row.createdAt === null) continue;
    await write(
      formatCsvRows([[...getIncidentCells(row, clips), formatIsoTime(row.createdAt, row.utcOffsetMinutes), row.note]]),
    );
  }
}
