import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useAppSelector} from '../../Stores/Hooks';
import {useShareNotice} from './useShareNotice';
import {selectIsSignedIn} from '../../Stores/Account/Selectors';
import {selectPermissionStatus} from '../../Stores/Permissions/Selectors';
import {ToggleRow} from '../../Components/ToggleRow';

interface ShareToMapCheckboxProps {
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function ShareToMapCheckbox({isChecked, onChange}: ShareToMapCheckboxProps) {
  const {t} = useTranslation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const hasLocation = useAppSelector(state => selectPermissionStatus(state, 'location') === 'granted');
  const {requestShare, notice} = useShareNotice(() => onChange(true));
  const isAvailable = isSignedIn && hasLocation;
  const memberHint = hasLocation ? 'available' : 'needsLocation';
  const guestHint = hasLocation ? 'needsSignIn' : 'needsSignInAndLocation';

  // The next member who signs in must not inherit the choice.
  useEffect(() => {
    if (isChecked && !isAvailable) onChange(false);
  }, [isChecked, isAvailable, onChange]);

  return (
    <>
      <ToggleRow
        role="checkbox"
        icon="map-marker-radius-outline"
        title={t('mapSharing.share')}
        subtitle={t(`mapSharing.hints.${isSignedIn ? memberHint : guestHint}`)}
        isDisabled={!isAvailable}
        isChecked={isChecked}
        onChange={shouldShare => (shouldShare ? requestShare() : onChange(false))}
      />
      {notice}
    </>
  );
}
