import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useServices} from '../../Helpers/ServicesContext';
import {useAppSelector} from '../../Stores/Hooks';
import type {TabScreenProps} from '../../Navigators/Routes';
import {changeCalibration} from '../../Stores/Calibration/Actions';
import {selectCalibration} from '../../Stores/Calibration/Selectors';
import {selectIsMeasuring} from '../../Stores/Measurement/Selectors';
import {AppText} from '../../Components/AppText';
import {InfoCard} from '../../Components/InfoCard';
import {InfoRow} from '../../Components/InfoRow';
import {ListRow} from '../../Components/ListRow';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {SectionLabel} from '../../Components/SectionLabel';
import {AccountExitRows} from '../AccountSection/AccountExitRows';
import {AccountSection} from '../AccountSection/AccountSection';
import {CommunitySettingsSection} from '../CommunitySettingsSection/CommunitySettingsSection';
import {DataExportRow} from '../DataExportRow/DataExportRow';
import {OffsetCard} from './OffsetCard';

export function SettingsScreen({navigation}: TabScreenProps<'Settings'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {deviceInfo} = useServices();
  const calibration = useAppSelector(selectCalibration);
  const isMeasuring = useAppSelector(selectIsMeasuring);
  return (
    <ScreenLayout title={t('tabs.Settings')}>
      <AccountSection />
      <OffsetCard calibration={calibration} onChange={setting => dispatch(changeCalibration(setting))} />
      <View>
        <ListRow
          icon="tune"
          title={t('settings.calibrate.title')}
          subtitle={t(isMeasuring ? 'settings.calibrate.unavailable' : 'settings.calibrate.subtitle')}
          isDisabled={isMeasuring}
          onPress={() => navigation.navigate('Calibration')}
        />
        <ListRow
          icon="scale-balance"
          title={t('settings.limits.title')}
          subtitle={t('settings.limits.subtitle')}
          onPress={() => navigation.navigate('LimitProfiles')}
        />
      </View>
      <CommunitySettingsSection />
      <View>
        <SectionLabel>{t('settings.yourData')}</SectionLabel>
        <DataExportRow />
        <AccountExitRows />
      </View>
      <InfoCard title={t('settings.about.title')}>
        <InfoRow label={t('settings.about.version')} value={deviceInfo.getAppVersion()} />
        <InfoRow label={t('settings.about.device')} value={deviceInfo.getModel()} />
        <AppText variant="small" colour="secondaryText">
          {t('settings.about.disclaimer')}
        </AppText>
      </InfoCard>
    </ScreenLayout>
  );
}
