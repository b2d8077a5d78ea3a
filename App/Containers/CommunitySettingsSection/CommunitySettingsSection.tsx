import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import type {StackNavigation} from '../../Navigators/Routes';
import {selectIsModerator, selectIsSignedIn} from '../../Stores/Account/Selectors';
import {toggleNotifications} from '../../Stores/Push/Actions';
import {selectSettings} from '../../Stores/Settings/Selectors';
import {ListRow} from '../../Components/ListRow';
import {SectionLabel} from '../../Components/SectionLabel';
import {ToggleRow} from '../../Components/ToggleRow';

export function CommunitySettingsSection() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation<StackNavigation>();
  const areNotificationsEnabled = useAppSelector(state => selectSettings(state).areNotificationsEnabled);
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const isModerator = useAppSelector(selectIsModerator);
  return (
    <View>
      <SectionLabel>{t('tabs.Community')}</SectionLabel>
      <ToggleRow
        icon="bell-outline"
        title={t('push.title')}
        subtitle={t('push.subtitle')}
        isChecked={areNotificationsEnabled}
        onChange={isEnabled => dispatch(toggleNotifications(isEnabled))}
      />
      <ListRow
        icon="shield-check-outline"
        title={t('communityRules.title')}
        onPress={() => navigation.navigate('CommunityRules')}
      />
      {isSignedIn && (
        <ListRow
          icon="account-cancel-outline"
          title={t('blockedAuthors.title')}
          onPress={() => navigation.navigate('BlockedAuthors')}
        />
      )}
      {isModerator && (
        <ListRow
          icon="flag-outline"
          title={t('moderation.title')}
          subtitle={t('moderation.subtitle')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
    </View>
  );
}
