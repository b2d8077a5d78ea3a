import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {REPORT_REASONS, TEXT_LIMITS, type ReportReason} from '../../../core/contracts/community';
import {countCharacters, sanitiseText} from '../../../core/contracts/text';
import {AppText} from '../../Components/AppText';
import {CentredModal} from '../../Components/CentredModal';
import {ChoiceChips} from '../../Components/ChoiceChips';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {TextField} from '../../Components/TextField';

interface ReportDialogProps {
  title: string;
  isBusy: boolean;
  children: ReactNode;
  onConfirm(details: {reason: ReportReason; text: string}): void;
  onCancel(): void;
}

export function ReportDialog({title, isBusy, children, onConfirm, onCancel}: ReportDialogProps) {
  const {t} = useTranslation();
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [text, setText] = useState('');
  return (
    // With typed text, only Cancel closes the dialog.
    <CentredModal
      title={title}
      onDismiss={() => !isBusy && text === '' && onCancel()}
      buttons={
        <>
          <PrimaryButton
            label={t('contentReport.send')}
            isDisabled={!reason || countCharacters(text) > TEXT_LIMITS.reportText.max}
            isBusy={isBusy}
            onPress={() => reason && onConfirm({reason, text: sanitiseText(text)})}
          />
          <PrimaryButton label={t('common.cancel')} variant="outlined" isDisabled={isBusy} onPress={onCancel} />
        </>
      }
    >
      <AppText variant="small">{t('contentReport.message')}</AppText>
      <ChoiceChips
        label={t('contentReport.reason')}
        options={REPORT_REASONS.map(value => ({value, label: t(`contentReport.reasons.${value}`)}))}
        selectedValue={reason}
        onSelect={setReason}
      />
      <TextField
        label={t('contentReport.text')}
        value={text}
        maxCharacterCount={TEXT_LIMITS.reportText.max}
        onChangeText={setText}
      />
      {children}
    </CentredModal>
  );
}
