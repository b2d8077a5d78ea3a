import type {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent} from 'react';

import type {DatePickerProps} from '../DatePickerProps';

/** Uses the imperative API: the library's component resets the dialog whenever a callback prop changes. */
export function createAndroidDatePicker(dialog: typeof DateTimePickerAndroid) {
  return function AndroidDatePicker({mode, value, maximumDate, onConfirm, onDismiss}: DatePickerProps) {
    const getInitialOptions = useEffectEvent(() => ({value, maximumDate}));
    const reportResult = useEffectEvent((pickedValue?: Date) => (pickedValue ? onConfirm(pickedValue) : onDismiss()));

    useEffect(() => {
      let isOpen = true;
      function handleClose(pickedValue?: Date) {
        if (!isOpen) return;
        isOpen = false;
        reportResult(pickedValue);
      }
      dialog.open({
        ...getInitialOptions(),
        mode,
        onValueChange: (_event, pickedValue) => handleClose(pickedValue),
        onDismiss: () => handleClose(),
        onError: () => handleClose(),
      });
      return () => {
        if (isOpen) void dialog.dismiss(mode);
        isOpen = false;
      };
    }, [mode]);

    return null;
  };
}
