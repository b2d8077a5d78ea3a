import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import type {StackScreenProps} from '../../Navigators/Routes';
import {
  closeSessionDetail,
  openSessionDetail,
  requestSessionDeletion,
  setNoteEditorStatus,
} from '../../Stores/SessionDetail/Actions';
import {selectSessionDetailState, selectSessionEvents} from '../../Stores/SessionDetail/Selectors';
import {ConfirmationModal} from '../../Components/ConfirmationModal';
import {ListRow} from '../../Components/ListRow';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {ErrorView, LoadingView, StatusView} from '../../Components/StatusView';
import {AudioPlayer} from '../AudioPlayer/AudioPlayer';
import {EventList} from '../EventList/EventList';
import {SessionShareControl} from '../ShareToMap/SessionShareControl';
import {AnnotationRows} from './AnnotationRows';
import {DetailsCard} from './DetailsCard';
import {IndicatorsCard} from './IndicatorsCard';
import {SessionChart} from './SessionChart';
import {SessionHeadline} from './SessionHeadline';
import {StatisticsCard} from './StatisticsCard';

export function SessionDetailScreen({navigation, route}: StackScreenProps<'SessionDetail'>) {
  const {sessionId} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {status, detail} = useAppSelector(state => selectSessionDetailState(state, sessionId));
  const events = useAppSelector(selectSessionEvents);
  const [isConfirmingDeletion, setConfirmingDeletion] = useState(false);
  const loadSession = useCallback(() => void dispatch(openSessionDetail(sessionId)), [dispatch, sessionId]);
  const layoutProps = {title: t('sessionDetail.title'), onBack: navigation.goBack};

  // The stack can hold this screen twice; the store holds the session of the focused one.
  useFocusEffect(loadSession);
  useEffect(() => () => void dispatch(closeSessionDetail(sessionId)), [dispatch, sessionId]);

  if (!detail || status === 'failed') {
    return (
      <ScreenLayout {...layoutProps}>
        {status === 'loading' && <LoadingView />}
        {status === 'failed' && <ErrorView message={t('sessionDetail.loadFailed')} onRetry={loadSession} />}
        {status === 'absent' && (
          <StatusView
            icon="delete-outline"
            title={t('sessionDetail.absentTitle')}
            message={t('sessionDetail.absentMessage')}
            action={{label: t('sessionDetail.goBack'), onPress: navigation.goBack}}
          />
        )}
      </ScreenLayout>
    );
  }

  const {session, series, diaryEntries} = detail;
  const {nightId} = session;
  return (
    <ScreenLayout
      {...layoutProps}
      menuItems={[
        {
          label: t('sessionDetail.editNote'),
          icon: 'pencil-outline',
          onSelect: () => dispatch(setNoteEditorStatus('open')),
        },
        {
          label: t('common.delete'),
          icon: 'delete-outline',
          isDestructive: true,
          onSelect: () => setConfirmingDeletion(true),
        },
      ]}
      footer={
        <PrimaryButton
          label={t('history.createReport')}
          onPress={() => navigation.navigate('ReportBuilder', {sessionIds: [sessionId]})}
        />
      }
    >
      <SessionHeadline session={session} />
      <SessionChart session={session} series={series} events={events} />
      <AudioPlayer session={session} />
      <StatisticsCard session={session} />
      <AnnotationRows session={session} diaryEntries={diaryEntries} />
      <EventList events={events} sessions={[session]} diaryEntries={diaryEntries} />
      {nightId && (
        <ListRow
          icon="weather-night"
          title={t('sessionDetail.night')}
          subtitle={t('history.openNight')}
          onPress={() => navigation.popTo('NightSummary', {nightId})}
        />
      )}
      <IndicatorsCard series={series} />
      <DetailsCard session={session} />
      <SessionShareControl session={session} />
      <ListRow
        isDestructive
        icon="delete-outline"
        title={t('sessionDetail.deleteMeasurement')}
        onPress={() => setConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <ConfirmationModal
          isDestructive
          title={t('sessionDetail.deleteQuestion')}
          message={t(session.recordingId ? 'sessionDetail.deleteWarningWithAudio' : 'sessionDetail.deleteWarning')}
          confirmLabel={t('common.delete')}
          onCancel={() => setConfirmingDeletion(false)}
          onConfirm={() => {
            setConfirmingDeletion(false);
            dispatch(requestSessionDeletion(sessionId));
          }}
        />
      )}
    </ScreenLayout>
  );
}
