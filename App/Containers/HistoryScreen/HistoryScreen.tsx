import {useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {useDispatch} from 'react-redux';

import {useBackButton} from '../../Helpers/useBackButton';
import {useAppSelector} from '../../Stores/Hooks';
import {useStyles} from './HistoryScreenStyle';
import {buildHistoryItems, type HistoryItem} from './HistoryItems';
import type {TabScreenProps} from '../../Navigators/Routes';
import {
  endSelection,
  loadHistory,
  loadNextHistoryPage,
  selectAllMatches,
  setHistoryFilter,
  startSelection,
} from '../../Stores/History/Actions';
import {selectHistory} from '../../Stores/History/Selectors';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {ErrorView, LoadingView, StatusView} from '../../Components/StatusView';
import {isFilterActive} from './FilterPanel';
import {HistoryHeader} from './HistoryHeader';
import {HistoryRow} from './HistoryRow';
import {SelectionFooter} from './SelectionFooter';

const renderItem = ({item}: {item: HistoryItem}) => <HistoryRow item={item} />;

export function HistoryScreen({navigation}: TabScreenProps<'History'>) {
  const {t} = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const {status, items: sessions, filter, selection} = useAppSelector(selectHistory);
  const items = useMemo(() => buildHistoryItems(sessions), [sessions]);
  const cancelSelection = selection ? () => dispatch(endSelection()) : undefined;

  // The status also returns to idle when the account changes.
  useEffect(() => {
    if (status === 'idle') dispatch(loadHistory());
  }, [dispatch, status]);

  useBackButton(cancelSelection);

  function renderEmptyState() {
    if (status === 'failed')
      return <ErrorView message={t('history.loadFailed')} onRetry={() => dispatch(loadHistory())} />;
    if (status !== 'ready') return <LoadingView />;
    if (isFilterActive(filter)) {
      return (
        <StatusView icon="calendar-search" title={t('history.noMatchTitle')} message={t('history.noMatchMessage')} />
      );
    }
    return (
      <StatusView
        icon="history"
        title={t('history.emptyTitle')}
        message={t('history.emptyMessage')}
        action={{label: t('history.startMeasuring'), onPress: () => navigation.navigate('Measure')}}
      />
    );
  }

  const footer = selection ? (
    <SelectionFooter
      selection={selection}
      onSelectAll={() => dispatch(selectAllMatches())}
      onSelectNone={() => dispatch(startSelection([]))}
      onConfirm={() => navigation.navigate('ReportBuilder', {sessionIds: selection.sessionIds})}
    />
  ) : (
    sessions.length > 0 && (
      <PrimaryButton label={t('history.createReport')} onPress={() => dispatch(startSelection([]))} />
    )
  );

  return (
    <ScreenLayout
      title={selection ? t('history.selectedCount', {sessionCount: selection.sessionIds.length}) : t('tabs.History')}
      onBack={cancelSelection}
      isScrollable={false}
      footer={footer}
    >
      <FlatList
        testID="history-list"
        data={items}
        renderItem={renderItem}
        contentContainerStyle={styles.list}
        onEndReached={() => dispatch(loadNextHistoryPage())}
        ListEmptyComponent={renderEmptyState()}
        ListHeaderComponent={
          <HistoryHeader
            filter={filter}
            onChangeFilter={changedFilter => dispatch(setHistoryFilter(changedFilter))}
            onOpenScreen={routeName => navigation.navigate(routeName)}
          />
        }
      />
    </ScreenLayout>
  );
}
