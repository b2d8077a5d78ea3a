import {writeLevelsCsv} from '../../../core/export/levelsCsv';
import type {ReportAnalysis} from '../../../core/report/analyseReport';
import {getClipFileName} from '../../../core/report/clipCandidates';
import {writeDiaryCsv, writeEventsCsv} from '../../../core/report/evidenceCsv';
import {i18n} from '../../Localization';
import {formatFileStem} from '../Archive/FileStem';
import {createZipWriter, type ZipWriter} from '../Archive/ZipWriter';
import {writeWav} from '../Audio/WavExport';
import type {ScopeStorage} from '../Storage/ScopeStorage';
import type {LoadedClip} from './ClipLoader';
import {loadRequiredSeries} from './ReportLoader';

interface EvidenceArchiveRequest {
  path: string;
  analysis: ReportAnalysis;
  pdf: Uint8Array;
  /** In the order of their numbers in `pdf`. */
  clips: LoadedClip[];
  signal: AbortSignal;
  onProgress(progress: number): void;
}

export async function writeEvidenceArchive(storage: ScopeStorage, request: EvidenceArchiveRequest): Promise<void> {
  const {analysis, clips} = request;
  const zip = createZipWriter(storage, request.path, request.signal);
  const entries: Parameters<ZipWriter['addEntry']>[] = [
    ['report.pdf', request.pdf],
    ['README.txt', i18n.t('report.archiveReadme')],
    ['events.csv', write => writeEventsCsv(analysis.events, clips, write)],
    ['diary.csv', write => writeDiaryCsv(analysis.diaryRows, clips, write)],
  ];
  for (const [index, clip] of clips.entries()) {
    entries.push([getClipFileName(index), write => writeWav(clip.reader, clip, write, clip.gain)]);
  }
  for (const session of analysis.sessions) {
    entries.push([
      `levels/${formatFileStem(session.id, session.startedAt, session.utcOffsetMinutes)}.csv`,
      async write => writeLevelsCsv(session, await loadRequiredSeries(storage, session.id), write),
    ]);
  }

  const checksumLines = [];
  for (const [name, content] of entries) {
    checksumLines.push(`${await zip.addEntry(name, content)}  ${name}\n`);
    request.onProgress(checksumLines.length / entries.length);
  }
  await zip.addEntry('SHA256SUMS', checksumLines.join(''));
  await zip.finish();
}
