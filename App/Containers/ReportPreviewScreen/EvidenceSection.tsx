import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {CommonStyles} from '../../Theme';
import {formatDateTime, formatDuration} from '../../Helpers/Formatting';
import type {Clip} from '../../../core/report/reportTypes';
import {exportReport, setSelectedClipIds} from '../../Stores/Reports/Actions';
import {selectSelectedClipIds} from '../../Stores/Reports/Selectors';
import {AppText} from '../../Components/AppText';
import {LevelBadge} from '../../Components/LevelBadge';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {SectionLabel} from '../../Components/SectionLabel';
import {ToggleRow} from '../../Components/ToggleRow';

export function EvidenceSection({clips}: {clips: Clip[]}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const selectedIds = useAppSelector(selectSelectedClipIds);
  return (
    <View style={CommonStyles.stack}>
      <SectionLabel>{t('report.evidence.title')}</SectionLabel>
      <AppText variant="small">
        {t(clips.length > 0 ? 'report.evidence.withClips' : 'report.evidence.withoutClips')}
      </AppText>
      <View>
        {clips.map(({id, maxDb, startedAt, utcOffsetMinutes, startSec, endSec}) => (
          <ToggleRow
            key={id}
            role="checkbox"
            leading={<LevelBadge levelDb={maxDb} />}
            title={formatDateTime(startedAt, utcOffsetMinutes)}
            subtitle={t('report.evidence.clip', {duration: formatDuration(endSec - startSec)})}
            isChecked={selectedIds.includes(id)}
            onChange={isChecked =>
              dispatch(
                setSelectedClipIds(
                  isChecked ? [...selectedIds, id] : selectedIds.filter(selectedId => selectedId !== id),
                ),
              )
            }
          />
        ))}
      </View>
      <PrimaryButton
        label={t('report.export.zip')}
        icon="folder-zip-outline"
        variant="outlined"
        onPress={() => dispatch(exportReport('zip'))}
      />
    </View>
  );
}
