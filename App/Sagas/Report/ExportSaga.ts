import {call, delay, put, race, select} from 'typed-redux-saga';

import {sanitiseText} from '../../../core/contracts/text';
import type {ReportAnalysis} from '../../../core/report/analyseReport';
import {renderDocument} from '../../../core/report/document/renderDocument';
import {REPORT_DETAIL_NAMES} from '../../../core/report/reportDetails';
import {getBackendErrorMessage} from '../../Helpers/BackendErrorMessage';
import {formatDateRange} from '../../Helpers/Formatting';
import {createTimeSlicer} from '../../Helpers/TimeSlicing';
import {i18n} from '../../Localization';
import type {DateRange} from '../../Models/Report';
import {BackendError} from '../../Services/Backend/BackendError';
import {loadClip, type LoadedClip} from '../../Services/Report/ClipLoader';
import {documentText} from '../../Services/Report/DocumentText';
import {writeEvidenceArchive} from '../../Services/Report/EvidenceArchive';
import {DeletedSessionError} from '../../Services/Report/ReportLoader';
import {tryRemovePath} from '../../Services/Storage/FileRemoval';
import {insertReport, readWholeFile} from '../../Services/Storage/ReportRepository';
import {loadSavedReports, openPreview, setActiveExport} from '../../Stores/Reports/Actions';
import type {ExportFormat} from '../../Stores/Reports/InitialState';
import {
  selectPreview,
  selectReportDetails,
  selectReportRange,
  selectSelectedClipIds,
} from '../../Stores/Reports/Selectors';
import {showToast} from '../../Stores/Runtime/Actions';
import {LightPalette} from '../../Theme';
import {runAsyncTask} from '../AsyncTask';
import {getActiveBackend} from '../BackendAccess';
import {getActiveStorage, getDependencies, reportFailure} from '../SagaContext';
import {loadSelectedSessions} from './BuilderSaga';
import {shareReportFile} from './SavedReportsSaga';

/** The iOS renderer never reports a failed page load. */
const PDF_TIMEOUT_MS = 60_000;
/** The part of an evidence archive's progress bar that its PDF takes. */
const PDF_PROGRESS_SHARE = 0.3;

/** In time order, which gives the clip numbers. */
function* loadSelectedClips({clipCandidates}: ReportAnalysis) {
  const storage = yield* getActiveStorage();
  const backend = yield* getActiveBackend();
  const selectedIds = yield* select(selectSelectedClipIds);
  const clips: LoadedClip[] = [];
  for (const candidate of clipCandidates.filter(({id}) => selectedIds.includes(id))) {
    const clip = yield* runAsyncTask(({signal}) => loadClip(storage, backend, candidate, signal));
    if (clip) clips.push(clip);
  }
  return {
    clips: clips.sort((first, second) => first.startedAt - second.startedAt),
    omittedCount: selectedIds.length - clips.length,
  };
}

function* printPdf(html: string) {
  const {pdf, fileSystem} = yield* getDependencies();
  // The promise outlives a timeout or cancellation, so the renderer's plaintext file is always removed.
  const readPdf = async () => {
    const path = await pdf.renderPdf(html);
    return readWholeFile(fileSystem, path).finally(() => tryRemovePath(fileSystem, path));
  };
  const {bytes} = yield* race({bytes: call(readPdf), timeout: delay(PDF_TIMEOUT_MS)});
  if (!bytes?.length) throw new Error(`renderPdf produced no file within ${PDF_TIMEOUT_MS} ms`);
  return bytes;
}

function* verifySessions({sessions}: ReportAnalysis) {
  const deletedCount = sessions.length - (yield* loadSelectedSessions(sessions.map(session => session.id))).length;
  if (deletedCount > 0) throw new DeletedSessionError(`${deletedCount} analysed sessions no longer exist`);
}

function* produceReport(format: ExportFormat, range: DateRange, analysis: ReportAnalysis) {
  const storage = yield* getActiveStorage();
  const details = {...(yield* select(selectReportDetails))};
  for (const name of REPORT_DETAIL_NAMES) details[name] = sanitiseText(details[name]);
  const createdAt = Date.now();
  const pdfShare = format === 'zip' ? PDF_PROGRESS_SHARE : 1;
  const {clips, omittedCount} = format === 'zip' ? yield* loadSelectedClips(analysis) : {clips: [], omittedCount: 0};
  const html = yield* runAsyncTask(({signal}) =>
    renderDocument({
      analysis,
      details,
      clips,
      createdAt,
      period: formatDateRange(range),
      colours: LightPalette,
      text: documentText,
      onStep: createTimeSlicer(signal),
    }),
  );
  yield* put(setActiveExport({format, progress: pdfShare / 2}));
  const pdf = yield* printPdf(html);
  yield* verifySessions(analysis);
  yield* put(setActiveExport({format, progress: pdfShare}));

  yield* shareReportFile(range, format, function* writeFile(path) {
    yield* runAsyncTask(({dispatch, signal}) => {
      if (format === 'pdf') return storage.fileSystem.writeBytes(path, pdf);
      const onProgress = (progress: number) =>
        dispatch(setActiveExport({format, progress: pdfShare + (1 - pdfShare) * progress}));
      return writeEvidenceArchive(storage, {path, analysis, pdf, clips, signal, onProgress});
    });
    const sessionIds = analysis.sessions.map(session => session.id);
    yield* call(
      insertReport,
      storage,
      {...range, ...details, id: storage.crypto.createUuid(), sessionIds, createdAt},
      pdf,
    );
    yield* put(loadSavedReports());
  });
  const message =
    omittedCount > 0 ? i18n.t('report.export.clipsOmitted', {count: omittedCount}) : i18n.t('report.export.saved');
  yield* put(showToast({severity: omittedCount > 0 ? 'info' : 'success', message}));
}

export function* runExport(format: ExportFormat) {
  const preview = yield* select(selectPreview);
  const range = yield* select(selectReportRange);
  if (preview.status !== 'ready' || !range) return;
  const {analysis} = preview;
  try {
    yield* put(setActiveExport({format, progress: 0}));
    yield* verifySessions(analysis);
    yield* produceReport(format, range, analysis);
  } catch (error) {
    if (error instanceof DeletedSessionError) {
      // The user must see the changed figures before they are handed over.
      yield* put(openPreview());
      return;
    }
    yield* reportFailure(
      error instanceof BackendError
        ? i18n.t('report.export.downloadFailed', {cause: getBackendErrorMessage(error)})
        : i18n.t('report.export.failed'),
      error,
    );
  } finally {
    yield* put(setActiveExport(null));
  }
}
