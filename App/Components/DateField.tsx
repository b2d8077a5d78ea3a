import {useState} from 'react';
import {Pressable, View} from 'react-native';

import {useServices} from '../Helpers/ServicesContext';
import {CommonStyles, createThemedStyles, getControlFrame, Sizes, Spacing} from '../Theme';
import {formatDate, formatTime} from '../Helpers/Formatting';
import {AppText} from './AppText';
import {Icon} from './Icon';

interface DateFieldProps {
  label: string;
  mode?: 'date' | 'time';
  value: Date | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  maximumDate?: Date;
  onChange(value: Date): void;
}

export function DateField({label, mode = 'date', value, placeholder = '', maximumDate, onChange}: DateFieldProps) {
  const styles = useStyles();
  const {DatePicker} = useServices();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const formatValue = mode === 'date' ? formatDate : formatTime;
  const valueText = value ? formatValue(value.getTime()) : placeholder;
  return (
    <View style={styles.field}>
      <AppText variant="small" colour="secondaryText">
        {label}
      </AppText>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText}`}
        onPress={() => setPickerValue(value ?? new Date())}
        style={({pressed}) => [styles.input, pressed && CommonStyles.pressed]}
      >
        <AppText colour={value ? 'text' : 'secondaryText'} style={CommonStyles.fill}>
          {valueText}
        </AppText>
        <Icon name={mode === 'date' ? 'calendar' : 'clock-outline'} size={Sizes.smallIcon} colour="link" />
      </Pressable>
      {pickerValue && (
        <DatePicker
          mode={mode}
          title={label}
          value={pickerValue}
          maximumDate={maximumDate}
          onDismiss={() => setPickerValue(null)}
          onConfirm={pickedValue => {
            setPickerValue(null);
            onChange(pickedValue);
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  field: {gap: Spacing.xs},
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: Sizes.controlHeight,
    padding: Spacing.sm,
    ...getControlFrame(palette),
  },
}));
