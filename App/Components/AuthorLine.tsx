import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {MS_PER_MINUTE} from '../../core/units';
import {formatDate} from '../Helpers/Formatting';
import {getPseudonym} from '../Helpers/Pseudonym';
import {AppText} from './AppText';

interface AuthorLineProps {
  content: {authorHash: string; createdAt: string; editedAt?: string | null};
  isOwn?: boolean;
}

function formatAge(instant: number, t: TFunction): string {
  const minuteCount = Math.floor((Date.now() - instant) / MS_PER_MINUTE);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return t('community.age.now');
  if (hourCount < 1) return t('community.age.minutes', {value: minuteCount});
  if (dayCount < 1) return t('community.age.hours', {value: hourCount});
  return dayCount < 7 ? t('community.age.days', {count: dayCount}) : formatDate(instant);
}

export function AuthorLine({content: {authorHash, createdAt, editedAt}, isOwn}: AuthorLineProps) {
  const {t} = useTranslation();
  const pseudonym = getPseudonym(authorHash);
  return (
    <AppText variant="small" colour="secondaryText">
      <AppText variant="smallBold" colour="secondaryText">
        {isOwn ? t('community.ownAuthor', {pseudonym}) : pseudonym}
      </AppText>
      {` · ${formatAge(Date.parse(createdAt), t)}`}
      {editedAt ? ` · ${t('community.edited')}` : null}
    </AppText>
  );
}
