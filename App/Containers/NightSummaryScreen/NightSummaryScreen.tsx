import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import type {StackScreenProps} from '../../Navigators/Routes';
import {closeNightSummary, openNightSummary} from '../../Stores/NightSummary/Actions';
import {selectNightSummaryState} from '../../Stores/NightSummary/Selectors';
import {stopPlayback} from '../../Stores/Playback/Actions';
import {LimitResultsCard} from '../../Components/LimitResultsCard';
import {ListRow} from '../../Components/ListRow';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {SectionLabel} from '../../Components/SectionLabel';
import {SessionRow} from '../../Components/SessionRow';
import {ErrorView, LoadingView, StatusView} from '../../Components/StatusView';
import {EventList} from '../EventList/EventList';
import {NightOverview} from './NightOverview';
import {NightTimeline} from './NightTimeline';

export function NightSummaryScreen({navigation, route}: StackScreenProps<'NightSummary'>) {
  const {nightId} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {night, hasFailed} = useAppSelector(state => selectNightSummaryState(state, nightId));
  const sessionIds = night?.sessions.map(session => session.id) ?? [];

  useFocusEffect(
    useCallback(() => {
      dispatch(openNightSummary(nightId));
      return () => void dispatch(stopPlayback());
    }, [dispatch, nightId]),
  );
  useEffect(() => () => void dispatch(closeNightSummary(nightId)), [dispatch, nightId]);

  function renderContent() {
    if (hasFailed)
      return <ErrorView message={t('nightSummary.loadFailed')} onRetry={() => dispatch(openNightSummary(nightId))} />;
    if (!night) return <LoadingView />;
    if (night.sessions.length === 0) {
      return (
        <StatusView
          icon="weather-night"
          title={t('nightSummary.absentTitle')}
          message={t('nightSummary.absentMessage')}
          action={{label: t('sessionDetail.goBack'), onPress: navigation.goBack}}
        />
      );
    }
    return (
      <>
        <NightOverview night={night} />
        <NightTimeline periods={night.periods} />
        <EventList
          events={[...night.events, ...night.excludedEvents]}
          sessions={night.sessions}
          diaryEntries={night.diaryEntries}
        />
        <LimitResultsCard results={night.limitResults} />
        <ListRow
          icon="scale-balance"
          title={t('nightSummary.chooseLimits')}
          onPress={() => navigation.navigate('LimitProfiles')}
        />
        <View>
          <SectionLabel>{t('nightSummary.sessions')}</SectionLabel>
          {night.sessions.map(session => (
            <SessionRow
              key={session.id}
              session={session}
              onPress={sessionId => navigation.navigate('SessionDetail', {sessionId})}
            />
          ))}
        </View>
      </>
    );
  }

  return (
    <ScreenLayout
      title={t('nightSummary.title')}
      onBack={navigation.goBack}
      footer={
        sessionIds.length > 0 && (
          <PrimaryButton
            label={t('history.createReport')}
            onPress={() => navigation.navigate('ReportBuilder', {sessionIds})}
          />
        )
      }
    >
      {renderContent()}
    </ScreenLayout>
  );
}
