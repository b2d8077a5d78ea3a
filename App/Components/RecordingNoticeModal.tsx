import {useTranslation} from 'react-i18next';

import {ConfirmationModal} from './ConfirmationModal';

export function RecordingNoticeModal(props: {onConfirm(): void; onCancel(): void}) {
  const {t} = useTranslation();
  return (
    <ConfirmationModal
      title={t('measure.recordingNotice.title')}
      message={t('measure.recordingNotice.message')}
      confirmLabel={t('measure.recordingNotice.confirm')}
      {...props}
    />
  );
}
