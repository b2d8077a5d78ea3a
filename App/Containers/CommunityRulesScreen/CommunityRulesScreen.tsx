import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {AUTO_HIDE_REPORT_COUNT} from '../../../core/contracts/community';
import type {StackScreenProps} from '../../Navigators/Routes';
import {AppText} from '../../Components/AppText';
import {InfoCard} from '../../Components/InfoCard';
import {ListRow} from '../../Components/ListRow';
import {ScreenLayout} from '../../Components/ScreenLayout';

const RULES = [
  {name: 'kindness', icon: 'hand-heart-outline'},
  {name: 'privacy', icon: 'incognito'},
  {name: 'retaliation', icon: 'volume-off'},
  {name: 'spam', icon: 'bullhorn-outline'},
  {name: 'advice', icon: 'scale-balance'},
] as const;

export function CommunityRulesScreen({navigation}: StackScreenProps<'CommunityRules'>) {
  const {t} = useTranslation();
  return (
    <ScreenLayout title={t('communityRules.title')} onBack={navigation.goBack}>
      <AppText>{t('communityRules.introduction')}</AppText>
      <View>
        {RULES.map(({name, icon}) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`communityRules.rules.${name}.title`)}
            subtitle={t(`communityRules.rules.${name}.text`)}
          />
        ))}
      </View>
      <InfoCard title={t('communityRules.enforcementTitle')}>
        <AppText variant="small">{t('communityRules.enforcement', {reportCount: AUTO_HIDE_REPORT_COUNT})}</AppText>
      </InfoCard>
    </ScreenLayout>
  );
}
