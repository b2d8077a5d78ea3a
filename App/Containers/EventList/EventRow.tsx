import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {CommonStyles} from '../../Theme';
import {useStyles} from './EventListStyle';
import {formatDuration, formatLevelWithUnit} from '../../Helpers/Formatting';
import {formatLabel, formatTimeWithSeconds, joinDetails} from '../../Helpers/SessionFormatting';
import type {TimedEvent} from '../../../core/acoustics/eventTimeline';
import {AppText} from '../../Components/AppText';
import {IconButton} from '../../Components/IconButton';
import {LevelBadge} from '../../Components/LevelBadge';
import {PopupMenu, type PopupMenuItem} from '../../Components/PopupMenu';

interface EventRowProps {
  event: TimedEvent;
  utcOffsetMinutes: number;
  isPlaying: boolean;
  onLabel(): void;
  onTogglePlayback?(): void;
  onToggleExclusion?(): void;
}

export function EventRow({
  event,
  utcOffsetMinutes,
  isPlaying,
  onLabel,
  onTogglePlayback,
  onToggleExclusion,
}: EventRowProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const time = formatTimeWithSeconds(event.startedAt, utcOffsetMinutes);
  const description = joinDetails([
    formatDuration(event.endSec - event.startSec),
    formatLabel(event) || t('events.addLabel'),
  ]);
  const menuItems: PopupMenuItem[] = [{label: t('events.label'), icon: 'tag-text-outline', onSelect: onLabel}];
  if (onToggleExclusion) {
    menuItems.push({
      label: t(event.isExcluded ? 'events.include' : 'diary.exclusion'),
      icon: event.isExcluded ? 'undo' : 'account-outline',
      onSelect: onToggleExclusion,
    });
  }
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={t('events.rowLabel', {time, level: formatLevelWithUnit(event.maxDb), description})}
        onPress={() => onLabel()}
        style={({pressed}) => [styles.summary, pressed && CommonStyles.pressed]}
      >
        <LevelBadge levelDb={event.maxDb} />
        <View style={CommonStyles.fill}>
          <AppText style={event.isExcluded && styles.excludedTitle}>{time}</AppText>
          <AppText variant="small" colour="secondaryText">
            {description}
          </AppText>
        </View>
      </Pressable>
      {onTogglePlayback && (
        <IconButton
          icon={isPlaying ? 'pause-circle' : 'play-circle-outline'}
          label={t(isPlaying ? 'events.pause' : 'events.play', {time})}
          onPress={onTogglePlayback}
        />
      )}
      <PopupMenu label={t('events.options', {time})} items={menuItems} />
    </View>
  );
}
