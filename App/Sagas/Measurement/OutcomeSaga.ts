import {call, put, select, take} from 'typed-redux-saga';

import {MAX_NOTE_LENGTH} from '../../../core/contracts/sessionLimits';
import {countCharacters, truncateText} from '../../../core/contracts/text';
import {i18n} from '../../Localization';
import type {Session} from '../../Models/Session';
import {queueSessionShare} from '../../Services/Storage/MapSharingRepository';
import {updateSession} from '../../Services/Storage/SessionRepository';
import type {RootState} from '../../Stores';
import {setNote, setShouldShare} from '../../Stores/Measurement/Actions';
import {selectShouldShare} from '../../Stores/Measurement/Selectors';
import {notifyDataChange, setForeground, showToast} from '../../Stores/Runtime/Actions';
import {selectAccountScope, selectIsForeground} from '../../Stores/Runtime/Selectors';
import {updateSettings} from '../../Stores/Settings/Actions';
import {getDependencies, reportFailure} from '../SagaContext';
import type {MeasurementRun} from './MeasurementRun';

const getSavedSessions = (run: MeasurementRun) => run.saveQueue.results.filter(result => typeof result !== 'string');

/** Returns whether every session had a location to share. */
function* shareSessions(run: MeasurementRun, sessions: Session[]) {
  let areAllQueued = true;
  try {
    for (const session of sessions) {
      if (!(yield* call(queueSessionShare, run.storage, session.id))) areAllQueued = false;
    }
  } catch (error) {
    yield* reportFailure(i18n.t('measure.notices.shareFailed'), error);
  }
  return areAllQueued;
}

/** The note can change after the last session has ended, as while a night is interrupted. Returns whether it is stored. */
function* storeNote(run: MeasurementRun, session: Session) {
  const note = truncateText(run.note, MAX_NOTE_LENGTH);
  try {
    return note === session.note || (yield* call(updateSession, run.storage, session.id, {note})) !== null;
  } catch (error) {
    yield* reportFailure(i18n.t('common.saveFailed'), error);
    return false;
  }
}

/** Applies the user's choices to the saved sessions and shows the outcome. */
export function* announceOutcome(run: MeasurementRun) {
  const sessions = getSavedSessions(run);
  const [firstResult] = run.saveQueue.results;
  if (sessions.length === 0) {
    if (run.night) yield* put(updateSettings({unseenNight: null}));
    if (typeof firstResult === 'string')
      yield* put(showToast({severity: 'info', message: i18n.t(`measure.notices.${firstResult}`)}));
    return;
  }

  const notices: string[] = [];
  const lastSession = sessions[sessions.length - 1];
  const {endReason} = lastSession;
  const isNoteStored = yield* storeNote(run, lastSession);
  if (!run.night && (endReason === 'interruption' || endReason === 'max_duration')) {
    notices.push(i18n.t(`measure.notices.${endReason}`));
  }
  if ((yield* select(selectAccountScope)) !== run.storage.accountScope) {
    notices.push(i18n.t('measure.notices.otherScope'));
  } else if ((yield* select(selectShouldShare)) && !(yield* shareSessions(run, sessions))) {
    notices.push(i18n.t('measure.notices.notShared'));
  }
  // An overlong note stays in the field, since only its beginning was saved.
  if (countCharacters(run.note) > MAX_NOTE_LENGTH) notices.push(i18n.t('measure.notices.noteTruncated'));
  else if (isNoteStored) yield* put(setNote(''));
  yield* put(setShouldShare(false));
  yield* put(notifyDataChange({origin: 'local'}));
  if (notices.length > 0) yield* put(showToast({severity: 'info', message: notices.join(' ')}));
}

/** Opens the saved session or night as soon as the app is visible. */
export function* openOutcome(run: MeasurementRun) {
  const {navigation} = yield* getDependencies();
  const [session] = getSavedSessions(run);
  while (!(yield* select(selectIsForeground))) yield* take(setForeground);
  if (!session || (yield* select(selectAccountScope)) !== run.storage.accountScope || !navigation.isReady()) return;
  // A measurement can end by itself, and navigating would discard a note that is being typed for another session.
  if (yield* select((state: RootState) => state.sessionDetail.noteEditorStatus !== 'closed')) return;
  if (run.night) {
    yield* put(updateSettings({unseenNight: null}));
    navigation.navigate('NightSummary', {nightId: run.night.nightId});
  } else {
    navigation.navigate('SessionDetail', {sessionId: session.id});
  }
}
