import DateTimePicker from '@react-native-community/datetimepicker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles, LightPalette, usePalette} from '../../Theme';
import type {DatePickerProps} from '../DatePickerProps';
import {ConfirmationModal} from '../../Components/ConfirmationModal';

export function IosDatePicker({mode, title, value, maximumDate, onConfirm, onDismiss}: DatePickerProps) {
  const {t} = useTranslation();
  // An overnight measurement darkens the app whatever the system's appearance.
  const themeVariant = usePalette() === LightPalette ? 'light' : 'dark';
  const [pickedValue, setPickedValue] = useState(value);
  return (
    <ConfirmationModal
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={() => onConfirm(pickedValue)}
      onCancel={onDismiss}
    >
      <View style={CommonStyles.centred}>
        <DateTimePicker
          mode={mode}
          display="spinner"
          themeVariant={themeVariant}
          value={pickedValue}
          maximumDate={maximumDate}
          onValueChange={(_event, nextValue) => setPickedValue(nextValue)}
        />
      </View>
    </ConfirmationModal>
  );
}
