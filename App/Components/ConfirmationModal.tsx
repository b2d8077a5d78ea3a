import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from './AppText';
import {CentredModal} from './CentredModal';
import {PrimaryButton} from './PrimaryButton';

interface ConfirmationModalProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  isBusy?: boolean;
  children?: ReactNode;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmationModal(props: ConfirmationModalProps) {
  const {t} = useTranslation();
  return (
    <CentredModal
      title={props.title}
      onDismiss={() => !props.isBusy && props.onCancel()}
      buttons={
        <>
          <PrimaryButton
            label={props.confirmLabel}
            variant={props.isDestructive ? 'danger' : 'filled'}
            isDisabled={props.isConfirmDisabled}
            isBusy={props.isBusy}
            onPress={props.onConfirm}
          />
          <PrimaryButton
            label={props.cancelLabel ?? t('common.cancel')}
            variant="outlined"
            isDisabled={props.isBusy}
            onPress={props.onCancel}
          />
        </>
      }
    >
      {props.message ? <AppText>{props.message}</AppText> : null}
      {props.children}
    </CentredModal>
  );
}
