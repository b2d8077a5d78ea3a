import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {cancelExport} from '../../Stores/Reports/Actions';
import {selectActiveExport} from '../../Stores/Reports/Selectors';
import {CentredModal} from '../../Components/CentredModal';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ProgressBar} from '../../Components/ProgressBar';

/** Stays open beneath the share sheet, which iOS would otherwise dismiss with it. */
export function ExportDialog() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const activeExport = useAppSelector(selectActiveExport);
  if (!activeExport) return null;
  const title = t(`report.export.progress.${activeExport.format}`);
  return (
    <CentredModal title={title}>
      <ProgressBar label={title} progress={activeExport.progress} />
      <PrimaryButton label={t('common.cancel')} variant="outlined" onPress={() => dispatch(cancelExport())} />
    </CentredModal>
  );
}
