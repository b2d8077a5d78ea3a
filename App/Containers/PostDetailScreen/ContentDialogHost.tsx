import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {getPseudonym} from '../../Helpers/Pseudonym';
import {closeContentDialog, confirmContentDialog} from '../../Stores/PostDetail/Actions';
import {selectContentDialog} from '../../Stores/PostDetail/Selectors';
import {Banner} from '../../Components/Banner';
import {ConfirmationModal} from '../../Components/ConfirmationModal';
import {ReportDialog} from './ReportDialog';

export function ContentDialogHost() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const dialog = useAppSelector(selectContentDialog);
  if (!dialog) return null;

  const {kind, target, isBusy, errorMessage} = dialog;
  const commonProps = {
    isBusy,
    children: errorMessage !== null && <Banner severity="error" message={errorMessage} />,
    onCancel: () => dispatch(closeContentDialog()),
  };
  return kind === 'report' ? (
    <ReportDialog
      {...commonProps}
      title={t('postId' in target ? 'postDetail.reportComment' : 'postDetail.reportPost')}
      onConfirm={details => dispatch(confirmContentDialog(details))}
    />
  ) : (
    <ConfirmationModal
      {...commonProps}
      title={t(`postDetail.confirmations.${kind}.title`, {pseudonym: getPseudonym(target.authorHash)})}
      message={t(`postDetail.confirmations.${kind}.message`)}
      confirmLabel={t(`postDetail.confirmations.${kind}.confirm`)}
      isDestructive
      onConfirm={() => dispatch(confirmContentDialog())}
    />
  );
}
