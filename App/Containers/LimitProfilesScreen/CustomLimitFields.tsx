import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles} from '../../Theme';
import {parseLevelInput} from '../../../core/acoustics/levelInput';
import type {CustomLimits} from '../../../core/report/limits/limitProfiles';
import {DateField} from '../../Components/DateField';
import {TextField} from '../../Components/TextField';

function LevelField({label, levelDb, onChange}: {label: string; levelDb: number; onChange(levelDb: number): void}) {
  const {t} = useTranslation();
  const [text, setText] = useState(String(levelDb));
  const parsedLevel = parseLevelInput(text);
  return (
    <TextField
      inputMode="decimal"
      label={label}
      value={text}
      errorMessage={
        typeof parsedLevel === 'string'
          ? `${t(`levelInput.${parsedLevel}`)} ${t('limits.custom.unchanged', {levelDb})}`
          : null
      }
      onChangeText={newText => {
        setText(newText);
        const newLevel = parseLevelInput(newText);
        if (typeof newLevel === 'number') onChange(newLevel);
      }}
    />
  );
}

interface CustomLimitFieldsProps {
  limits: CustomLimits;
  onChange(changes: Partial<CustomLimits>): void;
}

export function CustomLimitFields({limits, onChange}: CustomLimitFieldsProps) {
  const {t} = useTranslation();
  return (
    <>
      <View style={CommonStyles.row}>
        {(['startMinute', 'endMinute'] as const).map(name => (
          <View key={name} style={CommonStyles.fill}>
            <DateField
              mode="time"
              label={t(`limits.custom.${name}`)}
              value={new Date(2020, 0, 15, 0, limits[name])}
              onChange={time => onChange({[name]: time.getHours() * 60 + time.getMinutes()})}
            />
          </View>
        ))}
      </View>
      {(['averageLimitDb', 'maxLimitDb'] as const).map(name => (
        <LevelField
          key={name}
          label={t(`limits.custom.${name}`)}
          levelDb={limits[name]}
          onChange={levelDb => onChange({[name]: levelDb})}
        />
      ))}
    </>
  );
}
