import {useTranslation} from 'react-i18next';

import {formatDateTime, formatLevelWithUnit} from '../../Helpers/Formatting';
import {formatCellCentre} from '../../Helpers/MapFormatting';
import type {MapPoint} from '../../../core/contracts/map';
import {AppText} from '../../Components/AppText';
import {ConfirmationModal} from '../../Components/ConfirmationModal';
import {InfoCard} from '../../Components/InfoCard';
import {InfoRow} from '../../Components/InfoRow';

const FIELD_NAMES = ['cell', 'centre', 'average', 'maximum', 'hour'] as const;

interface ShareNoticeProps {
  /** Absent before a measurement, when the values are not known yet. */
  point?: MapPoint;
  onConfirm(): void;
  onCancel(): void;
}

export function ShareNotice({point, onConfirm, onCancel}: ShareNoticeProps) {
  const {t} = useTranslation();
  const values = point && {
    cell: point.cellId,
    centre: formatCellCentre(point.cellId),
    average: formatLevelWithUnit(point.avgLeqDb),
    maximum: formatLevelWithUnit(point.maxDb),
    hour: formatDateTime(Date.parse(point.hour)),
  };
  return (
    <ConfirmationModal
      title={t('mapSharing.notice.title')}
      confirmLabel={t('mapSharing.notice.confirm')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <InfoCard>
        {FIELD_NAMES.map(name =>
          values ? (
            <InfoRow key={name} label={t(`mapSharing.notice.labels.${name}`)} value={values[name]} />
          ) : (
            <AppText key={name}>{t(`mapSharing.notice.descriptions.${name}`)}</AppText>
          ),
        )}
      </InfoCard>
      <AppText variant="small">{t('mapSharing.notice.exclusions')}</AppText>
    </ConfirmationModal>
  );
}
