import {decodeLevelSeries} from '../../../core/acoustics/levelSeries';
import {writeLevelsCsv} from '../../../core/export/levelsCsv';
import {formatDateTime} from '../../Helpers/Formatting';
import {i18n} from '../../Localization';
import type {Session} from '../../Models/Session';
import {formatFileStem} from '../Archive/FileStem';
import {createZipWriter, type ZipWriter} from '../Archive/ZipWriter';
import {fetchAccountRecords} from '../Backend/DataExportApi';
import {listDiaryEntries} from '../Storage/DiaryRepository';
import {getRecording, sumRecordingByteLengths} from '../Storage/RecordingRepository';
import type {ScopeStorage} from '../Storage/ScopeStorage';
import {listSessions} from '../Storage/SessionQueries';
import {getEncodedSamples} from '../Storage/SessionRepository';
import {listIds} from '../Storage/SyncedTable';
import {addAudioEntries, type ExportSource} from './AudioEntries';
import {addDiaryEntries, addSessionEntries} from './RecordEntries';
import {addReportEntries} from './ReportEntries';

const SESSIONS_PER_QUERY = 20;

// Estimates of archive bytes, for the free-space check and as progress weights.
const PCM_BYTES_PER_ADPCM_BYTE = 4;
const BYTES_PER_SESSION = 1000;
const BYTES_PER_LEVEL_ROW = 15;

export class InsufficientSpaceError extends Error {
  override name = 'InsufficientSpaceError';
  readonly missingByteLength: number;

  constructor(missingByteLength: number) {
    super(`The archive needs ${missingByteLength} more bytes than are free`);
    this.missingByteLength = missingByteLength;
  }
}

interface DataArchiveRequest extends ExportSource {
  path: string;
  settings: object;
  includesAudio: boolean;
  /** `fraction` is 0 to 0.99, in steps of 0.01. */
  onProgress(fraction: number): void;
}

export const estimateAudioByteLength = async ({database}: ScopeStorage): Promise<number> =>
  (await sumRecordingByteLengths(database)).totalByteLength * PCM_BYTES_PER_ADPCM_BYTE;

const estimateLevelsByteLength = (session: Session) => BYTES_PER_SESSION + session.durationSec * BYTES_PER_LEVEL_ROW;

/** Returns the estimated size of the archive, or rejects when it and the downloads would not fit. */
async function checkFreeSpace({storage, backend, includesAudio}: DataArchiveRequest, sessions: Session[]) {
  let archiveByteLength = sessions.reduce((sum, session) => sum + estimateLevelsByteLength(session), 0);
  let downloadByteLength = 0;
  if (includesAudio) {
    const {totalByteLength, localByteLength} = await sumRecordingByteLengths(storage.database);
    downloadByteLength = backend ? totalByteLength - localByteLength : 0;
    archiveByteLength += (localByteLength + downloadByteLength) * PCM_BYTES_PER_ADPCM_BYTE;
  }
  const missingByteLength = archiveByteLength + downloadByteLength - (await storage.fileSystem.getFreeBytes());
  if (missingByteLength > 0) throw new InsufficientSpaceError(missingByteLength);
  return archiveByteLength;
}

async function addAccountEntry(zip: ZipWriter, {backend, signal}: ExportSource, localSessions: Session[]) {
  if (!backend) return;
  const localIds = new Set(localSessions.map(session => session.id));
  let records = await fetchAccountRecords(backend, false, signal);
  // Samples are most of the response, and needed only when a session has not reached this device yet.
  if (records.sessions.some(({id, data}) => data && !localIds.has(id))) {
    records = await fetchAccountRecords(backend, true, signal);
  }
  await zip.addEntry('account.json', JSON.stringify(records, null, 2));
}

/** Streams everything in a scope to a ZIP file. Returns the number of absent or incomplete recordings and PDFs. */
export async function writeDataArchive(request: DataArchiveRequest): Promise<number> {
  const {storage, includesAudio} = request;
  const sessions = (await listSessions(storage.database)).reverse();
  const totalByteLength = await checkFreeSpace(request, sessions);
  let completedByteLength = 0;
  let reportedPercent = 0;

  function reportProgress(byteLength: number) {
    const percent = Math.min(99, Math.floor((100 * byteLength) / totalByteLength));
    if (percent <= reportedPercent) return;
    reportedPercent = percent;
    request.onProgress(percent / 100);
  }

  const zip = createZipWriter(storage, request.path, request.signal);
  await addAccountEntry(zip, request, sessions);
  await zip.addEntry('settings.json', JSON.stringify(request.settings, null, 2));
  await addSessionEntries(zip, sessions);
  await addDiaryEntries(zip, (await listDiaryEntries(storage.database)).reverse());

  const omissionLines: string[] = (await addReportEntries(zip, storage)).map(report =>
    i18n.t('dataExport.omissions.report', {time: formatDateTime(report.createdAt)}),
  );
  let samplesById = new Map<string, Uint8Array>();
  for (const [index, session] of sessions.entries()) {
    const {id, startedAt, utcOffsetMinutes, recordingId} = session;
    if (index % SESSIONS_PER_QUERY === 0) {
      samplesById = await getEncodedSamples(
        storage.database,
        listIds(sessions.slice(index, index + SESSIONS_PER_QUERY)),
      );
    }
    const samples = samplesById.get(id);
    if (samples) {
      const name = `levels/${formatFileStem(id, startedAt, utcOffsetMinutes)}.csv`;
      await zip.addEntry(name, write => writeLevelsCsv(session, decodeLevelSeries(samples), write));
    }
    completedByteLength += estimateLevelsByteLength(session);
    reportProgress(completedByteLength);
    if (!includesAudio || !recordingId) continue;

    const recording = await getRecording(storage.database, recordingId);
    const wavByteLength = (recording?.byteLength ?? 0) * PCM_BYTES_PER_ADPCM_BYTE;
    const omissionReason = await addAudioEntries(zip, request, session, fraction =>
      reportProgress(completedByteLength + fraction * wavByteLength),
    );
    completedByteLength += wavByteLength;
    if (omissionReason) {
      const time = formatDateTime(startedAt, utcOffsetMinutes);
      omissionLines.push(i18n.t(`dataExport.omissions.${omissionReason}`, {time}));
    }
  }

  const notes = includesAudio ? omissionLines : [...omissionLines, i18n.t('dataExport.omissions.allAudio')];
  await zip.addEntry('README.txt', [i18n.t('dataExport.readme'), ...notes].join('\n'));
  await zip.finish();
  return omissionLines.length;
}
