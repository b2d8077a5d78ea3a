import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {REPORT_DETAIL_LIMITS, type ReportDetails} from '../../../core/report/reportDetails';
import {updateReportDetails} from '../../Stores/Reports/Actions';
import {selectReportDetails} from '../../Stores/Reports/Selectors';
import {TextField} from '../../Components/TextField';

export function DetailField({name}: {name: keyof ReportDetails}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <TextField
      label={t(`report.fields.${name}.label`)}
      placeholder={t(`report.fields.${name}.placeholder`)}
      value={useAppSelector(state => selectReportDetails(state)[name])}
      maxCharacterCount={REPORT_DETAIL_LIMITS[name]}
      multiline={name === 'description'}
      onChangeText={text => dispatch(updateReportDetails({[name]: text}))}
    />
  );
}
