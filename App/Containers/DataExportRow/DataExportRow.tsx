import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {openDataExport} from '../../Stores/DataExport/Actions';
import {selectDataExport} from '../../Stores/DataExport/Selectors';
import {ListRow} from '../../Components/ListRow';
import {DataExportDialog} from './DataExportDialog';

export function DataExportRow() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isOpen = useAppSelector(state => selectDataExport(state).status !== 'closed');
  return (
    <>
      <ListRow
        icon="download-outline"
        title={t('dataExport.title')}
        subtitle={t('dataExport.subtitle')}
        onPress={() => dispatch(openDataExport())}
      />
      {isOpen && <DataExportDialog />}
    </>
  );
}
