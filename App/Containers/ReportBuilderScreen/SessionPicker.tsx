import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useVisibleRows} from '../../Helpers/useVisibleRows';
import {useAppSelector} from '../../Stores/Hooks';
import {CommonStyles} from '../../Theme';
import {formatDateTime, formatDuration} from '../../Helpers/Formatting';
import {joinDetails} from '../../Helpers/SessionFormatting';
import type {Session} from '../../Models/Session';
import {setSelectedIds} from '../../Stores/Reports/Actions';
import {selectReportSessionIds} from '../../Stores/Reports/Selectors';
import {AppText} from '../../Components/AppText';
import {LevelBadge} from '../../Components/LevelBadge';
import {LinkButton} from '../../Components/LinkButton';
import {ToggleRow} from '../../Components/ToggleRow';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 30;

export function SessionPicker({sessions}: {sessions: Session[]}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const selectedIds = useAppSelector(selectReportSessionIds);
  const {visibleRows, remainingCount, showMoreRows} = useVisibleRows(sessions, INITIAL_ROW_COUNT, PAGE_ROW_COUNT);
  const areAllSelected = selectedIds.length === sessions.length;

  if (sessions.length === 0) return <AppText colour="secondaryText">{t('report.builder.noCandidates')}</AppText>;
  return (
    <View>
      <View style={CommonStyles.row}>
        <AppText variant="smallBold" colour="secondaryText" style={CommonStyles.fill}>
          {t('report.builder.selection', {selectedCount: selectedIds.length, count: sessions.length})}
        </AppText>
        <LinkButton
          label={t(areAllSelected ? 'report.builder.selectNone' : 'report.builder.selectAll')}
          onPress={() => dispatch(setSelectedIds(areAllSelected ? [] : sessions.map(session => session.id)))}
        />
      </View>
      {visibleRows.map(({id, startedAt, utcOffsetMinutes, durationSec, avgLeqDb, band}) => (
        <ToggleRow
          key={id}
          role="checkbox"
          leading={<LevelBadge levelDb={avgLeqDb} />}
          title={formatDateTime(startedAt, utcOffsetMinutes)}
          subtitle={joinDetails([t(`bands.${band}`), formatDuration(durationSec)])}
          isChecked={selectedIds.includes(id)}
          onChange={isChecked =>
            dispatch(
              setSelectedIds(isChecked ? [...selectedIds, id] : selectedIds.filter(selectedId => selectedId !== id)),
            )
          }
        />
      ))}
      {remainingCount > 0 && <LinkButton label={t('report.showMore', {remainingCount})} onPress={showMoreRows} />}
    </View>
  );
}
