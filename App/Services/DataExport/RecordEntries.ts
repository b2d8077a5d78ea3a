import {formatCsvHeader, formatCsvRows, type CsvValue} from '../../../core/export/csv';
import {formatIsoTime} from '../../../core/export/isoTime';
import type {DiaryEntry} from '../../Models/DiaryEntry';
import type {Session} from '../../Models/Session';
import type {ZipWriter} from '../Archive/ZipWriter';

const BATCH_SIZE = 50;
const INSTANT_FIELDS = new Set(['startedAt', 'endedAt', 'createdAt', 'updatedAt']);

// Omits `lat` and `lon`, which never leave the encrypted database.
const SESSION_FIELDS = [
  'id',
  'startedAt',
  'endedAt',
  'durationSec',
  'minDb',
  'avgLeqDb',
  'maxDb',
  'peakCount',
  'band',
  'note',
  'reportTag',
  'offsetDb',
  'fullScaleDb',
  'calibrationMethod',
  'deviceModel',
  'clippedSecondCount',
  'endReason',
  'nightId',
  'cellId',
  'shared',
  'recordingId',
  'updatedAt',
] as const;

const DIARY_FIELDS = [
  'id',
  'kind',
  'sessionId',
  'startedAt',
  'endedAt',
  'noiseType',
  'room',
  'effect',
  'note',
  'isExcluded',
  'createdAt',
  'updatedAt',
] as const;

/** Adds `records` as `stem`.json and as `stem`.csv. */
async function addRecordEntries<Model extends Session | DiaryEntry>(
  zip: ZipWriter,
  stem: string,
  fields: readonly (keyof Model & string)[],
  records: Model[],
) {
  const convertToRow = (record: Model) =>
    fields.map(field =>
      INSTANT_FIELDS.has(field)
        ? formatIsoTime(record[field] as number, record.utcOffsetMinutes)
        : (record[field] as CsvValue),
    );
  const rows: CsvValue[][] = [];

  await zip.addEntry(`${stem}.json`, async write => {
    await write('[');
    for (const record of records) {
      const row = convertToRow(record);
      const json = JSON.stringify(Object.fromEntries(fields.map((field, index) => [field, row[index]])));
      await write(`${rows.length > 0 ? ',' : ''}\n${json}`);
      rows.push(row);
    }
    await write('\n]\n');
  });
  await zip.addEntry(`${stem}.csv`, async write => {
    await write(formatCsvHeader([...fields]));
    for (let index = 0; index < rows.length; index += BATCH_SIZE) {
      await write(formatCsvRows(rows.slice(index, index + BATCH_SIZE)));
    }
  });
}

export const addSessionEntries = (zip: ZipWriter, sessions: Session[]) =>
  addRecordEntries(zip, 'sessions', SESSION_FIELDS, sessions);

export const addDiaryEntries = (zip: ZipWriter, entries: DiaryEntry[]) =>
  addRecordEntries(zip, 'diary', DIARY_FIELDS, entries);
