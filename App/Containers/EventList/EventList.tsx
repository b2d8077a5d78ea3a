import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useVisibleRows} from '../../Helpers/useVisibleRows';
import {useAppSelector} from '../../Stores/Hooks';
import {CommonStyles} from '../../Theme';
import type {TimedEvent} from '../../../core/acoustics/eventTimeline';
import type {DiaryEntry} from '../../Models/DiaryEntry';
import type {Session} from '../../Models/Session';
import {selectEventThresholdDb} from '../../Stores/SessionDetail/Selectors';
import {updateSettings} from '../../Stores/Settings/Actions';
import {AppText} from '../../Components/AppText';
import {ChoiceChips} from '../../Components/ChoiceChips';
import {LinkButton} from '../../Components/LinkButton';
import {SectionLabel} from '../../Components/SectionLabel';
import {EventItem} from './EventItem';
import {ThresholdControl} from './ThresholdControl';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 25;

const COMPARATORS = {
  byTime: (first: TimedEvent, second: TimedEvent) => first.startedAt - second.startedAt,
  byLevel: (first: TimedEvent, second: TimedEvent) => second.maxDb - first.maxDb || first.startedAt - second.startedAt,
};

interface EventListProps {
  events: TimedEvent[];
  sessions: Session[];
  diaryEntries: DiaryEntry[];
}

export function EventList({events, sessions, diaryEntries}: EventListProps) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const thresholdDb = useAppSelector(selectEventThresholdDb);
  const [order, setOrder] = useState<keyof typeof COMPARATORS>('byTime');
  const sortedEvents = useMemo(() => [...events].sort(COMPARATORS[order]), [events, order]);
  const {visibleRows, remainingCount, showMoreRows} = useVisibleRows(sortedEvents, INITIAL_ROW_COUNT, PAGE_ROW_COUNT);

  function renderEvent(event: TimedEvent) {
    const session = sessions.find(({id}) => id === event.sessionId);
    const entry = diaryEntries.find(({id}) => id === event.entryId);
    return session && <EventItem key={event.startedAt} event={event} session={session} entry={entry} />;
  }

  return (
    <View style={CommonStyles.stack}>
      <View>
        <SectionLabel>{t('events.title', {count: events.filter(event => !event.isExcluded).length})}</SectionLabel>
        <ThresholdControl
          thresholdDb={thresholdDb}
          onChange={eventThresholdDb => dispatch(updateSettings({eventThresholdDb}))}
        />
      </View>
      {events.length > INITIAL_ROW_COUNT && (
        <ChoiceChips
          label={t('events.order')}
          options={(['byTime', 'byLevel'] as const).map(value => ({value, label: t(`events.${value}`)}))}
          selectedValue={order}
          onSelect={setOrder}
        />
      )}
      {events.length === 0 ? (
        <AppText variant="small">{t('events.none')}</AppText>
      ) : (
        <View>{visibleRows.map(renderEvent)}</View>
      )}
      {remainingCount > 0 && <LinkButton label={t('events.showMore', {remainingCount})} onPress={showMoreRows} />}
    </View>
  );
}
