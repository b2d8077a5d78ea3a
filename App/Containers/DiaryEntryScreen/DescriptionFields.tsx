import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../../Theme';
import {EFFECTS, NOISE_TYPES, ROOMS} from '../../../core/contracts/enums';
import {MAX_NOTE_LENGTH} from '../../../core/contracts/sessionLimits';
import type {NewDiaryEntry} from '../../Models/DiaryEntry';
import {ChoiceChips} from '../../Components/ChoiceChips';
import {SectionLabel} from '../../Components/SectionLabel';
import {TextField} from '../../Components/TextField';

interface OptionalChoiceProps<Value> {
  label: string;
  options: {value: Value; label: string}[];
  value: Value | null;
  onChange(value: Value | null): void;
}

/** A second tap clears the choice. */
function OptionalChoice<Value>({label, options, value, onChange}: OptionalChoiceProps<Value>) {
  return (
    <View style={CommonStyles.stack}>
      <SectionLabel>{label}</SectionLabel>
      <ChoiceChips
        label={label}
        options={options}
        selectedValue={value}
        onSelect={selectedValue => onChange(selectedValue === value ? null : selectedValue)}
      />
    </View>
  );
}

interface DescriptionFieldsProps {
  fields: NewDiaryEntry;
  onChange(changes: Partial<NewDiaryEntry>): void;
}

export function DescriptionFields({fields, onChange}: DescriptionFieldsProps) {
  const {t} = useTranslation();
  return (
    <>
      <OptionalChoice
        label={t('diary.noiseType')}
        options={NOISE_TYPES.map(value => ({value, label: t(`noiseTypes.${value}`)}))}
        value={fields.noiseType}
        onChange={noiseType => onChange({noiseType})}
      />
      <OptionalChoice
        label={t('diary.room')}
        options={ROOMS.map(value => ({value, label: t(`rooms.${value}`)}))}
        value={fields.room}
        onChange={room => onChange({room})}
      />
      <OptionalChoice
        label={t('diary.effect')}
        options={EFFECTS.map(value => ({value, label: t(`effects.${value}`)}))}
        value={fields.effect}
        onChange={effect => onChange({effect})}
      />
      <TextField
        multiline
        label={t('diary.note')}
        value={fields.note}
        maxCharacterCount={MAX_NOTE_LENGTH}
        onChangeText={note => onChange({note})}
      />
    </>
  );
}
