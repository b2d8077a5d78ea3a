import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {CommonStyles} from '../../Theme';
import {formatOffset} from '../../Helpers/Formatting';
import type {TabScreenProps} from '../../Navigators/Routes';
import {selectCalibration} from '../../Stores/Calibration/Selectors';
import {setShouldShare} from '../../Stores/Measurement/Actions';
import {selectMeasurementStatus, selectRunCalibration, selectShouldShare} from '../../Stores/Measurement/Selectors';
import {openSystemSettings, requestPermission} from '../../Stores/Permissions/Actions';
import {selectPermissionStatus} from '../../Stores/Permissions/Selectors';
import {AppText} from '../../Components/AppText';
import {LinkButton} from '../../Components/LinkButton';
import {ListRow} from '../../Components/ListRow';
import type {PopupMenuItem} from '../../Components/PopupMenu';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {StatusView} from '../../Components/StatusView';
import {ToggleRow} from '../../Components/ToggleRow';
import {ShareToMapCheckbox} from '../ShareToMap/ShareToMapCheckbox';
import {LiveGraph} from './LiveGraph';
import {LiveLevel} from './LiveLevel';
import {LiveSpectrum} from './LiveSpectrum';
import {LiveStatisticsCard} from './LiveStatisticsCard';
import {LocationRow} from './LocationRow';
import {MeasurementBanners} from './MeasurementBanners';
import {NoteField} from './NoteField';
import {RecordAudioRow} from './RecordAudioRow';
import {StartStopButton} from './StartStopButton';
import {UnseenNightBanner} from './UnseenNightBanner';

/** Does not subscribe to readings: each live part does, so a reading renders only what it changes. */
export function MeasureScreen({navigation}: TabScreenProps<'Measure'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const status = useAppSelector(selectMeasurementStatus);
  const isIdle = status === 'idle';
  const isBlocked = useAppSelector(state => selectPermissionStatus(state, 'microphone')) === 'blocked';
  const calibration = useAppSelector(state => selectRunCalibration(state) ?? selectCalibration(state));
  const shouldShare = useAppSelector(selectShouldShare);
  const [isSpectrumShown, setSpectrumShown] = useState(false);

  if (isBlocked && isIdle) {
    return (
      <ScreenLayout
        title={t('tabs.Measure')}
        footer={
          <>
            <PrimaryButton label={t('common.openSettings')} onPress={() => dispatch(openSystemSettings())} />
            <LinkButton
              label={t('measure.blocked.askAgain')}
              onPress={() => dispatch(requestPermission('microphone'))}
            />
          </>
        }
      >
        <StatusView icon="microphone-off" title={t('measure.blocked.title')} message={t('measure.blocked.message')} />
      </ScreenLayout>
    );
  }

  const openOvernightSetup = () => navigation.navigate('OvernightSetup');
  const menuItems: PopupMenuItem[] = [
    {label: t('overnight.open'), icon: 'weather-night', onSelect: openOvernightSetup},
    {label: t('settings.calibrate.title'), icon: 'tune', onSelect: () => navigation.navigate('Calibration')},
  ];
  return (
    <ScreenLayout
      title={t('tabs.Measure')}
      menuItems={isIdle ? menuItems : []}
      scrollResetKey={status}
      footer={<StartStopButton />}
    >
      {isIdle ? (
        <UnseenNightBanner onOpenNight={nightId => navigation.navigate('NightSummary', {nightId})} />
      ) : (
        <MeasurementBanners />
      )}
      <View>
        <LiveLevel />
        <AppText variant="small" colour="secondaryText" style={CommonStyles.centredText}>
          {calibration.method === 'none'
            ? t('common.notCalibrated')
            : t('measure.offset', {offset: formatOffset(calibration.offsetDb)})}
        </AppText>
      </View>
      <LiveGraph />
      <LiveStatisticsCard />
      <View>
        <RecordAudioRow />
        {isIdle && (
          <ListRow
            icon="weather-night"
            title={t('overnight.open')}
            subtitle={t('overnight.summary')}
            onPress={openOvernightSetup}
          />
        )}
        <LocationRow />
        <ShareToMapCheckbox isChecked={shouldShare} onChange={isChecked => dispatch(setShouldShare(isChecked))} />
        <ToggleRow
          icon="equalizer-outline"
          title={t('measure.spectrum.title')}
          isChecked={isSpectrumShown}
          onChange={setSpectrumShown}
        />
      </View>
      {isSpectrumShown && <LiveSpectrum />}
      <NoteField />
    </ScreenLayout>
  );
}
