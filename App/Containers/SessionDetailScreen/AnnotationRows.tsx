import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {formatLabel, joinDetails} from '../../Helpers/SessionFormatting';
import type {DiaryEntry} from '../../Models/DiaryEntry';
import type {Session} from '../../Models/Session';
import type {StackNavigation} from '../../Navigators/Routes';
import {saveReportTag, saveSessionNote, setNoteEditorStatus} from '../../Stores/SessionDetail/Actions';
import {selectSessionDetailState} from '../../Stores/SessionDetail/Selectors';
import {ListRow} from '../../Components/ListRow';
import {ToggleRow} from '../../Components/ToggleRow';
import {NoteEditor} from './NoteEditor';

/** What the user adds to a session: its note, diary entry and report tag. */
export function AnnotationRows({session, diaryEntries}: {session: Session; diaryEntries: DiaryEntry[]}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation<StackNavigation>();
  const {id: sessionId, startedAt, endedAt, utcOffsetMinutes} = session;
  const {noteEditorStatus} = useAppSelector(state => selectSessionDetailState(state, sessionId));
  const entry = diaryEntries.find(candidate => candidate.kind === 'session' && candidate.sessionId === sessionId);
  return (
    <View>
      <ListRow
        icon="pencil-outline"
        title={t('sessionDetail.note')}
        subtitle={session.note || t('sessionDetail.addNote')}
        onPress={() => dispatch(setNoteEditorStatus('open'))}
      />
      <ListRow
        icon="notebook-outline"
        title={t('sessionDetail.diaryEntry')}
        subtitle={entry ? joinDetails([formatLabel(entry), entry.note]) : t('sessionDetail.diaryHint')}
        onPress={() =>
          navigation.navigate('DiaryEntry', {
            entry: entry ?? {kind: 'session', sessionId, startedAt, endedAt, utcOffsetMinutes},
          })
        }
      />
      <ToggleRow
        icon="tag-outline"
        title={t('sessionDetail.reportTag')}
        subtitle={t('sessionDetail.reportTagHint')}
        isChecked={session.reportTag}
        onChange={reportTag => dispatch(saveReportTag({sessionId, reportTag}))}
      />
      {noteEditorStatus !== 'closed' && (
        <NoteEditor
          storedNote={session.note}
          hasFailed={noteEditorStatus === 'failed'}
          onSave={note => dispatch(saveSessionNote({sessionId, note}))}
          onClose={() => dispatch(setNoteEditorStatus('closed'))}
        />
      )}
    </View>
  );
}
