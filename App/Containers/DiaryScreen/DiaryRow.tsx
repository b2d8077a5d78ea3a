import {useTranslation} from 'react-i18next';

import {formatDateTime, formatDuration} from '../../Helpers/Formatting';
import {formatLabel, joinDetails} from '../../Helpers/SessionFormatting';
import type {NoiseType} from '../../../core/contracts/enums';
import type {DiaryEntry} from '../../Models/DiaryEntry';
import {AppText} from '../../Components/AppText';
import type {IconName} from '../../Components/Icon';
import {ListRow} from '../../Components/ListRow';

const NOISE_ICONS: Record<NoiseType, IconName> = {
  footsteps: 'shoe-print',
  music: 'music',
  voices: 'account-voice',
  dog: 'dog-side',
  drilling: 'hammer-wrench',
  other: 'waveform',
};

export function DiaryRow({entry, onPress}: {entry: DiaryEntry; onPress(): void}) {
  const {t} = useTranslation();
  const {kind, startedAt, utcOffsetMinutes} = entry;
  return (
    <ListRow
      testID="diary-row"
      icon={entry.isExcluded ? 'account-outline' : NOISE_ICONS[entry.noiseType ?? 'other']}
      title={formatDateTime(startedAt, utcOffsetMinutes)}
      onPress={onPress}
    >
      <AppText variant="small">
        {joinDetails([formatDuration((entry.endedAt - startedAt) / 1000), formatLabel(entry)])}
      </AppText>
      {entry.note ? (
        <AppText variant="small" numberOfLines={2}>
          {entry.note}
        </AppText>
      ) : null}
      <AppText variant="small" colour="secondaryText">
        {joinDetails([
          t(`diary.kinds.${kind}`),
          kind === 'unmeasured' && t('diary.written', {time: formatDateTime(entry.createdAt, utcOffsetMinutes)}),
          entry.syncState === 'error' && t('sessionStatus.error'),
        ])}
      </AppText>
    </ListRow>
  );
}
