import {call, put, race, take, takeEvery, takeLatest, takeLeading} from 'typed-redux-saga';

import {applyCountryDefault} from '../Stores/Limits/Actions';
import {
  cancelExport,
  closePreview,
  deleteSavedReport,
  exportReport,
  loadSavedReports,
  openPreview,
  openReportBuilder,
  setReportRange,
  shareSavedReport,
} from '../Stores/Reports/Actions';
import {initialiseBuilder, loadCandidates} from './Report/BuilderSaga';
import {runExport} from './Report/ExportSaga';
import {buildPreview} from './Report/PreviewSaga';
import {deleteStoredReport, refreshSavedReports, shareStoredReport} from './Report/SavedReportsSaga';
import {getDependencies} from './SagaContext';

export function* watchReportRequests() {
  const {deviceInfo} = yield* getDependencies();
  yield* takeLatest(openReportBuilder, initialiseBuilder);
  yield* takeLatest(setReportRange, loadCandidates);
  yield* takeLatest(openPreview, function* buildUntilClosed() {
    yield* race([call(buildPreview), take(closePreview)]);
  });
  yield* takeLeading(exportReport, function* exportUntilCancelled({payload: format}) {
    yield* race([call(runExport, format), take([cancelExport, closePreview])]);
  });
  yield* takeLatest(loadSavedReports, refreshSavedReports);
  yield* takeLeading(shareSavedReport, shareStoredReport);
  yield* takeEvery(deleteSavedReport, deleteStoredReport);
  yield* put(applyCountryDefault(deviceInfo.getCountryCode()));
}
