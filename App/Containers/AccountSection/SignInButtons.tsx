import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useServices} from '../../Helpers/ServicesContext';
import {useAppSelector} from '../../Stores/Hooks';
import {CommonStyles} from '../../Theme';
import {IDENTITY_PROVIDERS} from '../../../core/contracts/enums';
import {requestSignIn} from '../../Stores/Account/Actions';
import {selectAccountState} from '../../Stores/Account/Selectors';
import {AppText} from '../../Components/AppText';

export function SignInButtons() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {SignInButton} = useServices().identity;
  const {runningOperation} = useAppSelector(selectAccountState);
  return (
    <View style={CommonStyles.stack}>
      {IDENTITY_PROVIDERS.map(provider => (
        <SignInButton
          key={provider}
          provider={provider}
          label={t(`account.signIn.${provider}`)}
          isDisabled={runningOperation !== null}
          onPress={() => dispatch(requestSignIn(provider))}
        />
      ))}
      <AppText aria-live="polite" variant="small" colour="secondaryText">
        {t(runningOperation === 'signIn' ? 'account.signIn.running' : 'account.privacyNote')}
      </AppText>
    </View>
  );
}
