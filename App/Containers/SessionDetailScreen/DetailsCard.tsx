import moment from 'moment';
import {useTranslation} from 'react-i18next';

import {formatOffset, getUtcOffsetMinutes} from '../../Helpers/Formatting';
import {formatCellCentre} from '../../Helpers/MapFormatting';
import {getBackupStatus} from '../../Helpers/SessionFormatting';
import type {Session} from '../../Models/Session';
import {InfoCard} from '../../Components/InfoCard';
import {InfoRow} from '../../Components/InfoRow';
import {ExplainedRow} from './ExplainedRow';

export function DetailsCard({session}: {session: Session}) {
  const {t} = useTranslation();
  const {cellId, utcOffsetMinutes} = session;
  const backupStatus = getBackupStatus(session);
  return (
    <InfoCard title={t('sessionDetail.details')}>
      {cellId ? (
        <ExplainedRow
          testID="session-location"
          label={t('sessionDetail.location')}
          value={formatCellCentre(cellId)}
          explanation={t('sessionDetail.locationExplanation', {cellId})}
        />
      ) : (
        <InfoRow testID="session-location" label={t('sessionDetail.location')} value={t('sessionDetail.noLocation')} />
      )}
      <InfoRow label={t('sessionDetail.calibration')} value={t(`calibrationMethods.${session.calibrationMethod}`)} />
      <InfoRow testID="session-offset" label={t('sessionDetail.offset')} value={formatOffset(session.offsetDb)} />
      <InfoRow label={t('sessionDetail.device')} value={session.deviceModel} />
      {utcOffsetMinutes !== getUtcOffsetMinutes(session.startedAt) && (
        <InfoRow label={t('sessionDetail.timeZone')} value={moment().utcOffset(utcOffsetMinutes).format('[UTC]Z')} />
      )}
      {backupStatus && <InfoRow label={t('sessionDetail.backup')} value={t(`sessionStatus.${backupStatus}`)} />}
    </InfoCard>
  );
}
