import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {selectAccountScope} from '../../Stores/Runtime/Selectors';
import {updateSettings} from '../../Stores/Settings/Actions';
import {selectSettings} from '../../Stores/Settings/Selectors';
import {Banner} from '../../Components/Banner';

export function UnseenNightBanner({onOpenNight}: {onOpenNight(nightId: string): void}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {unseenNight} = useAppSelector(selectSettings);
  const accountScope = useAppSelector(selectAccountScope);
  if (unseenNight?.accountScope !== accountScope) return null;
  const openNight = () => {
    dispatch(updateSettings({unseenNight: null}));
    onOpenNight(unseenNight.nightId);
  };
  return (
    <Banner
      icon="weather-night"
      message={t('measure.banners.unseenNight')}
      action={{label: t('measure.banners.viewNight'), onPress: openNight}}
    />
  );
}
