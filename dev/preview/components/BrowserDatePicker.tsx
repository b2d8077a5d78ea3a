import moment from 'moment';
import {useState} from 'react';
import {View} from 'react-native';

import {AppText} from '../../../App/Components/AppText';
import {CentredModal} from '../../../App/Components/CentredModal';
import {LinkButton} from '../../../App/Components/LinkButton';
import {PrimaryButton} from '../../../App/Components/PrimaryButton';
import {formatDate} from '../../../App/Helpers/Formatting';
import type {DatePickerProps} from '../../../App/Services/DatePickerProps';
import {Sizes, Spacing, Typography, usePalette} from '../../../App/Theme';

const INPUT_FORMATS = {date: 'YYYY-MM-DD', time: 'HH:mm'};

/** Like a phone's picker, it changes only the date or only the time of `value`. */
export function BrowserDatePicker({mode, title, value, maximumDate, onConfirm, onDismiss}: DatePickerProps) {
  const palette = usePalette();
  const initialTexts = {date: moment(value).format(INPUT_FORMATS.date), time: moment(value).format(INPUT_FORMATS.time)};
  const [text, setText] = useState(initialTexts[mode]);
  const texts = {...initialTexts, [mode]: text};
  const pickedMoment = moment(`${texts.date} ${texts.time}`, `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`, true);
  const latestDate = mode === 'date' ? maximumDate : undefined;

  function getErrorMessage() {
    if (!pickedMoment.isValid()) return `Enter a ${mode}`;
    if (latestDate && pickedMoment.isAfter(latestDate, 'day')) {
      return `Choose ${formatDate(latestDate.getTime())} or earlier`;
    }
    return null;
  }

  const errorMessage = getErrorMessage();
  return (
    <CentredModal title={title} onDismiss={onDismiss}>
      <input
        type={mode}
        aria-label={title}
        value={text}
        max={latestDate && moment(latestDate).format(INPUT_FORMATS.date)}
        onChange={event => setText(event.target.value)}
        style={{
          boxSizing: 'border-box',
          height: Sizes.controlHeight,
          padding: Spacing.sm,
          border: `1px solid ${palette.inputBorder}`,
          borderRadius: Sizes.controlRadius,
          background: 'none',
          color: palette.text,
          font: `${Typography.body.fontSize}px ${Typography.body.fontFamily}`,
        }}
      />
      {errorMessage && (
        <AppText role="alert" variant="small" colour="danger">
          {errorMessage}
        </AppText>
      )}
      <View>
        <PrimaryButton label="OK" isDisabled={errorMessage !== null} onPress={() => onConfirm(pickedMoment.toDate())} />
        <LinkButton label="Cancel" onPress={onDismiss} />
      </View>
    </CentredModal>
  );
}
