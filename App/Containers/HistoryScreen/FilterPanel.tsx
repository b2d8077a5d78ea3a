import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../../Theme';
import {formatDate} from '../../Helpers/Formatting';
import type {SessionFilter} from '../../Services/Storage/SessionQueries';
import {Banner} from '../../Components/Banner';
import {DateRangeFields} from '../../Components/DateRangeFields';
import {LinkButton} from '../../Components/LinkButton';
import {ToggleRow} from '../../Components/ToggleRow';

export const isFilterActive = (filter: SessionFilter) => Object.values(filter).some(Boolean);

interface FilterPanelProps {
  filter: SessionFilter;
  onChange(filter: SessionFilter): void;
}

export function FilterPanel({filter, onChange}: FilterPanelProps) {
  const {t} = useTranslation();
  const {fromDate, toDate} = filter;
  return (
    <View style={CommonStyles.stack}>
      <DateRangeFields range={filter} onChange={onChange} />
      {fromDate && toDate && fromDate > toDate ? (
        <Banner
          message={t('history.reversedRange', {
            firstDate: formatDate(Date.parse(toDate), 0),
            lastDate: formatDate(Date.parse(fromDate), 0),
          })}
        />
      ) : null}
      <ToggleRow
        role="checkbox"
        icon="tag-outline"
        title={t('history.taggedOnly')}
        isChecked={Boolean(filter.isTaggedOnly)}
        onChange={isTaggedOnly => onChange({...filter, isTaggedOnly})}
      />
      {isFilterActive(filter) && <LinkButton label={t('history.clearFilter')} onPress={() => onChange({})} />}
    </View>
  );
}
