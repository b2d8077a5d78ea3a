import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {CommonStyles, Sizes, usePalette} from '../Theme';
import {SECONDS_PER_HOUR} from '../../core/units';
import {formatDateTime, formatDuration, formatLevel, formatLevelWithUnit, formatTime} from '../Helpers/Formatting';
import {getBackupStatus, joinDetails} from '../Helpers/SessionFormatting';
import type {Session} from '../Models/Session';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {LevelBadge} from './LevelBadge';
import {SelectableRow} from './SelectableRow';

const STATUS_ICONS = {
  hasAudio: 'microphone',
  tagged: 'tag',
  shared: 'map-marker',
  pending: 'cloud-upload-outline',
  audioUnsent: 'cloud-upload-outline',
  synced: 'cloud-check-outline',
  error: 'cloud-alert',
} as const;

function listStatuses(session: Session) {
  const {recordingId, reportTag, shared} = session;
  const backupStatus = getBackupStatus(session);
  const statuses: (keyof typeof STATUS_ICONS)[] = [];
  if (recordingId) statuses.push('hasAudio');
  if (reportTag) statuses.push('tagged');
  if (shared) statuses.push('shared');
  if (backupStatus) statuses.push(backupStatus);
  return statuses;
}

interface SessionRowProps {
  session: Session;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress(sessionId: string): void;
  onLongPress?(sessionId: string): void;
}

export function SessionRow({session, isSelected, onPress, onLongPress}: SessionRowProps) {
  const {t} = useTranslation();
  const palette = usePalette();
  const {id, startedAt, utcOffsetMinutes, durationSec, band, note} = session;
  const statuses = listStatuses(session);
  const backupStatus = getBackupStatus(session);
  const duration = formatDuration(durationSec < SECONDS_PER_HOUR ? durationSec : durationSec - (durationSec % 60));
  const maximum = t('history.maxLevel', {level: formatLevel(session.maxDb)});
  const labelParts = [
    formatDateTime(startedAt, utcOffsetMinutes),
    duration,
    formatLevelWithUnit(session.avgLeqDb),
    t(`bands.${band}`),
    maximum,
    ...statuses.map(status => t(`sessionStatus.${status}`)),
    note,
  ];
  return (
    <SelectableRow
      testID="session-row"
      aria-label={labelParts.filter(Boolean).join(', ')}
      title={joinDetails([formatTime(startedAt, utcOffsetMinutes), duration])}
      leading={<LevelBadge levelDb={session.avgLeqDb} />}
      isSelected={isSelected}
      onPress={() => onPress(id)}
      onLongPress={onLongPress && (() => onLongPress(id))}
    >
      <View style={CommonStyles.wrappingRow}>
        <AppText variant="smallBold" style={{color: palette.bands[band]}}>
          {t(`bands.${band}`)}
        </AppText>
        <AppText variant="small" colour="secondaryText">
          {maximum}
        </AppText>
        {statuses.length > 0 && (
          <View style={CommonStyles.row}>
            {statuses.map(status => (
              <Icon
                key={status}
                name={STATUS_ICONS[status]}
                size={Sizes.smallIcon}
                colour={status === 'error' ? 'danger' : 'secondaryText'}
              />
            ))}
          </View>
        )}
        {(backupStatus === 'audioUnsent' || backupStatus === 'error') && (
          <AppText variant="small" colour="secondaryText">
            {t(`sessionStatus.${backupStatus}`)}
          </AppText>
        )}
      </View>
      {note ? (
        <AppText variant="small" colour="secondaryText" numberOfLines={1}>
          {note}
        </AppText>
      ) : null}
    </SelectableRow>
  );
}
