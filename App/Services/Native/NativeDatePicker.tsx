import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';

import {CommonStyles} from '../../Theme';
import type {DatePickerProps} from '../DatePickerProps';
import {ConfirmationModal} from '../../Components/ConfirmationModal';

/** Uses the imperative API: the library's component resets the dialog whenever a callback prop changes. */
function AndroidDatePicker({mode, value, maximumDate, onConfirm, onDismiss}: DatePickerProps) {
  const getInitialOptions = useEffectEvent(() => ({value, maximumDate}));
  const reportResult = useEffectEvent((pickedValue?: Date) => (pickedValue ? onConfirm(pickedValue) : onDismiss()));

  useEffect(() => {
    let isOpen = true;
    function handleClose(pickedValue?: Date) {
      if (!isOpen) return;
      isOpen = false;
      reportResult(pickedValue);
    }
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      mode,
      onValueChange: (_event, pickedValue) => handleClose(pickedValue),
      onDismiss: () => handleClose(),
      onError: () => handleClose(),
    });
    return () => {
      if (isOpen) void DateTimePickerAndroid.dismiss(mode);
      isOpen = false;
    };
  }, [mode]);

  return null;
}

function IosDatePicker({mode, title, value, maximumDate, onConfirm, onDismiss}: DatePickerProps) {
  const {t} = useTranslation();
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
          value={pickedValue}
          maximumDate={maximumDate}
          onValueChange={(_event, nextValue) => setPickedValue(nextValue)}
        />
      </View>
    </ConfirmationModal>
  );
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
