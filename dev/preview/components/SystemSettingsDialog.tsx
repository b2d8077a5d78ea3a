import {View} from 'react-native';

import {AppText} from '../../../App/Components/AppText';
import {CentredModal} from '../../../App/Components/CentredModal';
import {PrimaryButton} from '../../../App/Components/PrimaryButton';
import {ToggleRow} from '../../../App/Components/ToggleRow';
import {isSoundSimulated, simulation} from '../deviceState';
import {areSystemSettingsOpen} from '../services/browserPermissions';
import {PERMISSION_LABELS, useObservableValue} from '../simulation';

const closeDialog = () => areSystemSettingsOpen.setValue(false);

/** Stands in for the page of the phone's settings that "Open settings" leads to. */
export function SystemSettingsDialog() {
  const {refusedPermissions} = useObservableValue(simulation);
  if (!useObservableValue(areSystemSettingsOpen)) return null;
  return (
    <CentredModal title="Simulated phone settings" onDismiss={closeDialog}>
      <View>
        {PERMISSION_LABELS.map(([name, label]) => (
          <ToggleRow
            key={name}
            title={label}
            isChecked={!refusedPermissions.includes(name)}
            onChange={isAllowed => simulation.setPermissionAllowed(name, isAllowed)}
          />
        ))}
      </View>
      {!isSoundSimulated() && (
        <AppText variant="small" colour="secondaryText">
          If your browser has blocked the microphone, also allow it from the icon in the address bar.
        </AppText>
      )}
      <PrimaryButton label="Done" onPress={closeDialog} />
    </CentredModal>
  );
}
