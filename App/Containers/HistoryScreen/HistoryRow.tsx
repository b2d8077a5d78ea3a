import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {useStyles} from './HistoryScreenStyle';
import type {HistoryItem} from './HistoryItems';
import type {StackNavigation} from '../../Navigators/Routes';
import {startSelection, toggleNight, toggleSessions} from '../../Stores/History/Actions';
import {selectSelectedSessionIds} from '../../Stores/History/Selectors';
import {SectionLabel} from '../../Components/SectionLabel';
import {SelectableRow} from '../../Components/SelectableRow';
import {SessionRow} from '../../Components/SessionRow';

/** Undefined outside selection mode. */
function isItemSelected(item: HistoryItem, selectedIds: ReadonlySet<string> | null) {
  if (!selectedIds || item.type === 'day') return undefined;
  return (item.type === 'night' ? item.sessions : [item.session]).every(session => selectedIds.has(session.id));
}

/** Reads its own selection state, so that a tap re-renders one row. */
export const HistoryRow = memo(function HistoryRow({item}: {item: HistoryItem}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const navigation = useNavigation<StackNavigation>();
  const isSelected = useAppSelector(state => isItemSelected(item, selectSelectedSessionIds(state)));
  const isSelecting = isSelected !== undefined;

  if (item.type === 'session') {
    return (
      <View style={item.session.nightId ? styles.nightRow : null}>
        <SessionRow
          session={item.session}
          isSelected={isSelected}
          onPress={sessionId =>
            isSelecting ? dispatch(toggleSessions([sessionId])) : navigation.navigate('SessionDetail', {sessionId})
          }
          onLongPress={sessionId => dispatch((isSelecting ? toggleSessions : startSelection)([sessionId]))}
        />
      </View>
    );
  }
  return (
    <View style={styles.groupHeader}>
      {item.type === 'day' ? (
        <SectionLabel>{item.title}</SectionLabel>
      ) : (
        <View style={styles.nightRow}>
          <SelectableRow
            icon="weather-night"
            title={item.title}
            subtitle={t(isSelecting ? 'history.selectNight' : 'history.openNight')}
            isSelected={isSelected}
            onPress={() =>
              isSelecting
                ? dispatch(toggleNight(item.nightId))
                : navigation.navigate('NightSummary', {nightId: item.nightId})
            }
          />
        </View>
      )}
    </View>
  );
});
