import {call, put} from 'typed-redux-saga';

import {i18n} from '../../Localization';
import type {DateRange} from '../../Models/Report';
import {tryRemovePath} from '../../Services/Storage/FileRemoval';
import {createPlaintextDirectory} from '../../Services/Storage/PlaintextCache';
import {deleteReport, listReports, readReportPdf} from '../../Services/Storage/ReportRepository';
import {setSavedReports, type deleteSavedReport, type shareSavedReport} from '../../Stores/Reports/Actions';
import type {ExportFormat} from '../../Stores/Reports/InitialState';
import {getActiveStorage, getDependencies, reportFailure} from '../SagaContext';

/** A shared file stays in the cache until the next launch, since its receiver may read it late. */
export function* shareReportFile(
  {fromDate, toDate}: DateRange,
  format: ExportFormat,
  writeFile: (path: string) => unknown,
) {
  const dependencies = yield* getDependencies();
  const directory = yield* call(createPlaintextDirectory, dependencies);
  const dates = fromDate === toDate ? fromDate : `${fromDate}_${toDate}`;
  const path = `${directory}/${i18n.t(`report.fileNames.${format}`)}-${dates}.${format}`;
  let isWritten = false;
  try {
    yield* call(writeFile, path);
    isWritten = true;
    yield* call(() =>
      dependencies.share.shareFile({path, mimeType: `application/${format}`, title: i18n.t('report.document.title')}),
    );
  } finally {
    if (!isWritten) void tryRemovePath(dependencies.fileSystem, directory);
  }
}

export function* refreshSavedReports() {
  try {
    yield* put(setSavedReports(yield* call(listReports, yield* getActiveStorage())));
  } catch (error) {
    console.warn('Cannot list the saved reports', error);
    yield* put(setSavedReports('failed'));
  }
}

export function* shareStoredReport({payload: report}: ReturnType<typeof shareSavedReport>) {
  try {
    const storage = yield* getActiveStorage();
    yield* shareReportFile(report, 'pdf', async path =>
      storage.fileSystem.writeBytes(path, await readReportPdf(storage, report.id)),
    );
  } catch (error) {
    yield* reportFailure(i18n.t('report.saved.shareFailed'), error);
  }
}

export function* deleteStoredReport({payload: reportId}: ReturnType<typeof deleteSavedReport>) {
  try {
    yield* call(deleteReport, yield* getActiveStorage(), reportId);
  } catch (error) {
    yield* reportFailure(i18n.t('report.saved.deleteFailed'), error);
  }
  yield* refreshSavedReports();
}
