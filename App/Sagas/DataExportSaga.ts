import {call, put, race, select, take, takeLeading} from 'typed-redux-saga';

import {getBackendErrorMessage} from '../Helpers/BackendErrorMessage';
import {formatByteLength} from '../Helpers/ByteFormatting';
import {formatIsoDate} from '../Helpers/Formatting';
import {i18n} from '../Localization';
import {BackendError} from '../Services/Backend/BackendError';
import {estimateAudioByteLength, InsufficientSpaceError, writeDataArchive} from '../Services/DataExport/DataArchive';
import {tryRemovePath} from '../Services/Storage/FileRemoval';
import {createPlaintextDirectory} from '../Services/Storage/PlaintextCache';
import type {RootState} from '../Stores';
import {selectIsSignedIn} from '../Stores/Account/Selectors';
import {
  closeDataExport,
  openDataExport,
  setDataExportFailure,
  setDataExportProgress,
  showDataExportOptions,
  startDataExport,
} from '../Stores/DataExport/Actions';
import {showToast} from '../Stores/Runtime/Actions';
import {runAsyncTask} from './AsyncTask';
import {getActiveBackend} from './BackendAccess';
import {getActiveStorage, getDependencies, reportFailure} from './SagaContext';

/** The directory of the last shared archive. It outlives the share sheet, since a receiver may read it late. */
interface SharedArchive {
  directory: string | null;
}

const selectExportedSettings = ({settings, limits, calibration}: RootState) => ({
  ...settings,
  // It can name another account's scope.
  unseenNight: undefined,
  _persist: undefined,
  limits: {...limits, _persist: undefined},
  calibration,
});

function getFailureMessage(error: unknown): string {
  if (error instanceof InsufficientSpaceError) {
    return i18n.t('dataExport.insufficientSpace', {size: formatByteLength(error.missingByteLength)});
  }
  return error instanceof BackendError ? getBackendErrorMessage(error) : i18n.t('dataExport.failed');
}

function* exportData(sharedArchive: SharedArchive, {payload: options}: ReturnType<typeof startDataExport>) {
  const dependencies = yield* getDependencies();
  const {fileSystem, share} = dependencies;
  let directory: string | null = null;
  try {
    const storage = yield* getActiveStorage();
    const usesServer = options.includesServerData && (yield* select(selectIsSignedIn));
    const backend = usesServer ? yield* getActiveBackend() : null;
    const settings = yield* select(selectExportedSettings);
    if (sharedArchive.directory) yield* call(fileSystem.removePath, sharedArchive.directory);
    directory = yield* call(createPlaintextDirectory, dependencies);
    const path = `${directory}/NoiseDocket-data-${formatIsoDate(Date.now())}.zip`;

    const omissionCount = yield* runAsyncTask(({dispatch, signal}) =>
      writeDataArchive({
        storage,
        backend,
        signal,
        path,
        settings,
        includesAudio: options.includesAudio,
        onProgress: fraction => dispatch(setDataExportProgress(fraction)),
      }),
    );
    yield* put(setDataExportProgress(1));
    yield* call(share.shareFile, {path, mimeType: 'application/zip', title: i18n.t('dataExport.shareTitle')});
    sharedArchive.directory = directory;
    if (omissionCount > 0) {
      yield* put(showToast({severity: 'info', message: i18n.t('dataExport.incomplete', {count: omissionCount})}));
    }
    yield* put(closeDataExport());
  } catch (error) {
    console.warn('Data export failed', error);
    const isServerFailure = error instanceof BackendError;
    yield* put(setDataExportFailure({message: getFailureMessage(error), isServerFailure}));
  } finally {
    if (directory && directory !== sharedArchive.directory) void tryRemovePath(fileSystem, directory);
  }
}

function* promptForExportOptions() {
  try {
    const audioByteLength = yield* call(estimateAudioByteLength, yield* getActiveStorage());
    if (audioByteLength > 0) yield* put(showDataExportOptions({audioByteLength}));
    else yield* put(startDataExport({includesAudio: true, includesServerData: true}));
  } catch (error) {
    yield* call(reportFailure, i18n.t('dataExport.failed'), error);
  }
}

export function* watchDataExportRequests() {
  const sharedArchive: SharedArchive = {directory: null};
  yield* takeLeading(openDataExport, promptForExportOptions);
  for (;;) {
    const action = yield* take(startDataExport);
    yield* race([call(exportData, sharedArchive, action), take(closeDataExport)]);
  }
}
