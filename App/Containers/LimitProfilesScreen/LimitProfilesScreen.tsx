import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {describeLimitPeriod} from '../../Helpers/LimitText';
import type {StackScreenProps} from '../../Navigators/Routes';
import {setSelectedProfileIds, updateCustomLimits} from '../../Stores/Limits/Actions';
import {selectAvailableProfiles, selectCustomLimits, selectLimitProfiles} from '../../Stores/Limits/Selectors';
import {AppText} from '../../Components/AppText';
import {InfoCard} from '../../Components/InfoCard';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {ToggleRow} from '../../Components/ToggleRow';
import {CustomLimitFields} from './CustomLimitFields';

export function LimitProfilesScreen({navigation}: StackScreenProps<'LimitProfiles'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const profiles = useAppSelector(selectAvailableProfiles);
  const selectedIds = useAppSelector(selectLimitProfiles).map(profile => profile.id);
  const customLimits = useAppSelector(selectCustomLimits);
  return (
    <ScreenLayout title={t('limits.title')} onBack={navigation.goBack}>
      <AppText>{t('limits.introduction')}</AppText>
      {profiles.map(({id, rules}) => {
        const isSelected = selectedIds.includes(id);
        const otherIds = selectedIds.filter(selectedId => selectedId !== id);
        return (
          <InfoCard key={id}>
            <ToggleRow
              role="checkbox"
              title={t(`limits.profiles.${id}.name`)}
              isChecked={isSelected}
              onChange={isChecked => dispatch(setSelectedProfileIds(isChecked ? [...otherIds, id] : otherIds))}
            />
            <AppText variant="small">{t(`limits.profiles.${id}.scope`)}</AppText>
            {isSelected && id === 'custom' && (
              <CustomLimitFields limits={customLimits} onChange={changes => dispatch(updateCustomLimits(changes))} />
            )}
            {isSelected &&
              id !== 'custom' &&
              rules.map(({metricName, period, limitDb}) => (
                <AppText key={`${metricName}:${period.name}`} variant="small">
                  <AppText variant="smallBold">{t(`limits.metrics.${metricName}`)}</AppText>
                  {'\n'}
                  {t('limits.rule', {period: describeLimitPeriod(period), limitDb})}
                </AppText>
              ))}
            {id !== 'custom' && (
              <AppText variant="small" colour="secondaryText">
                {t('limits.source', {source: t(`limits.profiles.${id}.source`)})}
              </AppText>
            )}
          </InfoCard>
        );
      })}
    </ScreenLayout>
  );
}
