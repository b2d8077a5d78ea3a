import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../../Theme';
import {useStyles} from './HistoryScreenStyle';
import type {SessionFilter} from '../../Services/Storage/SessionQueries';
import {SyncStatusBanner} from '../SyncStatus/SyncStatusBanner';
import {FilterPanel, isFilterActive} from './FilterPanel';
import {ToolbarButton} from './ToolbarButton';

interface HistoryHeaderProps {
  filter: SessionFilter;
  onChangeFilter(filter: SessionFilter): void;
  onOpenScreen(routeName: 'Diary' | 'SavedReports'): void;
}

export function HistoryHeader({filter, onChangeFilter, onOpenScreen}: HistoryHeaderProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isFilterOpen, setFilterOpen] = useState(false);
  const isFiltered = isFilterActive(filter);
  return (
    <View style={styles.listHeader}>
      <SyncStatusBanner />
      <View style={CommonStyles.wrappingRow}>
        <ToolbarButton
          icon="filter-variant"
          label={t(isFiltered ? 'history.filterOn' : 'history.filter')}
          isActive={isFiltered}
          isExpanded={isFilterOpen}
          onPress={() => setFilterOpen(!isFilterOpen)}
        />
        <ToolbarButton icon="notebook-outline" label={t('history.diary')} onPress={() => onOpenScreen('Diary')} />
        <ToolbarButton
          icon="file-document-outline"
          label={t('history.reports')}
          onPress={() => onOpenScreen('SavedReports')}
        />
      </View>
      {isFilterOpen && <FilterPanel filter={filter} onChange={onChangeFilter} />}
    </View>
  );
}
