import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../Theme';
import {formatLevel} from '../Helpers/Formatting';
import {describeLimitPeriod, describeLimitStatus} from '../Helpers/LimitText';
import type {LimitResult} from '../../core/report/limits/limitAssessor';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {InfoCard} from './InfoCard';

const STATUS_STYLES = {
  exceeded: {icon: 'alert-circle', colour: 'danger'},
  within: {icon: 'check-circle-outline', colour: 'success'},
  tooShort: {icon: 'minus-circle-outline', colour: 'secondaryText'},
  notMeasured: {icon: 'minus-circle-outline', colour: 'secondaryText'},
} as const;

function LimitResultRow({result}: {result: LimitResult}) {
  const {t} = useTranslation();
  const {icon, colour} = STATUS_STYLES[result.status];
  const {limitDb, highestDb} = result;
  const period = describeLimitPeriod(result.period);
  return (
    <View accessible style={CommonStyles.row}>
      <Icon name={icon} colour={colour} />
      <View style={CommonStyles.fill}>
        <AppText>{t(`limits.metrics.${result.metricName}`)}</AppText>
        <AppText variant="smallBold" colour={colour}>
          {describeLimitStatus(result)}
        </AppText>
        <AppText variant="small" colour="secondaryText">
          {highestDb === null
            ? t('limits.rule', {period, limitDb})
            : t('limits.assessedRule', {period, limitDb, highest: formatLevel(highestDb)})}
        </AppText>
      </View>
    </View>
  );
}

/** One card per profile. */
export function LimitResultsCard({results}: {results: readonly LimitResult[]}) {
  const {t} = useTranslation();
  return [...new Set(results.map(result => result.profileId))].map(profileId => (
    <InfoCard key={profileId} title={t(`limits.profiles.${profileId}.name`)}>
      {results
        .filter(result => result.profileId === profileId)
        .map(result => (
          <LimitResultRow key={`${result.metricName}:${result.period.name}`} result={result} />
        ))}
      <AppText variant="small" colour="secondaryText">
        {t('limits.indicative')}
      </AppText>
    </InfoCard>
  ));
}
