import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../../Theme';
import {useStyles} from './HistoryScreenStyle';
import {formatDate} from '../../Helpers/Formatting';
import type {SessionFilter} from '../../Services/Storage/SessionQueries';
import {Banner} from '../../Components/Banner';
import {DateField} from '../../Components/DateField';
import {LinkButton} from '../../Components/LinkButton';
import {ToggleRow} from '../../Components/ToggleRow';

export const isFilterActive = (filter: SessionFilter) => Object.values(filter).some(Boolean);

interface FilterPanelProps {
  filter: SessionFilter;
  onChange(filter: SessionFilter): void;
}

export function FilterPanel({filter, onChange}: FilterPanelProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {fromDate, toDate} = filter;
  return (
    <View style={CommonStyles.stack}>
      <View style={CommonStyles.wrappingRow}>
        {(['fromDate', 'toDate'] as const).map(field => (
          <View key={field} style={styles.dateField}>
            <DateField
              label={t(`history.${field}`)}
              placeholder={t('history.anyDate')}
              value={filter[field] ? moment(filter[field]).toDate() : null}
              onChange={date => onChange({...filter, [field]: moment(date).format(moment.HTML5_FMT.DATE)})}
            />
          </View>
        ))}
      </View>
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
