import {put, select} from 'typed-redux-saga';

import {createTimeSlicer} from '../../Helpers/TimeSlicing';
import {loadAnalysis} from '../../Services/Report/ReportLoader';
import {selectLimitProfiles} from '../../Stores/Limits/Selectors';
import {setPreview} from '../../Stores/Reports/Actions';
import {selectReportRange, selectReportSessionIds} from '../../Stores/Reports/Selectors';
import {selectSettings} from '../../Stores/Settings/Selectors';
import {runAsyncTask} from '../AsyncTask';
import {getActiveStorage} from '../SagaContext';
import {loadSelectedSessions} from './BuilderSaga';

const PROGRESS_STEP = 0.05;

export function* buildPreview() {
  yield* put(setPreview({status: 'analysing', progress: 0}));
  try {
    const storage = yield* getActiveStorage();
    const range = yield* select(selectReportRange);
    const sessions = yield* loadSelectedSessions(yield* select(selectReportSessionIds));
    if (!range || sessions.length === 0) {
      yield* put(setPreview({status: 'empty'}));
      return;
    }
    const profiles = yield* select(selectLimitProfiles);
    const thresholdDb = (yield* select(selectSettings)).eventThresholdDb;
    const analysis = yield* runAsyncTask(({dispatch, signal}) => {
      const yieldIfDue = createTimeSlicer(signal);
      let shownProgress = 0;
      function onStep(progress: number) {
        if (progress - shownProgress >= PROGRESS_STEP) {
          shownProgress = progress;
          dispatch(setPreview({status: 'analysing', progress}));
        }
        return yieldIfDue();
      }
      return loadAnalysis(storage, range, {sessions, profiles, thresholdDb, onStep});
    });
    yield* put(setPreview({status: 'ready', analysis}));
  } catch (error) {
    console.warn('Cannot analyse the report', error);
    yield* put(setPreview({status: 'failed'}));
  }
}
