import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {MAX_NOTE_LENGTH} from '../../../core/contracts/sessionLimits';
import {setNote} from '../../Stores/Measurement/Actions';
import {selectNote} from '../../Stores/Measurement/Selectors';
import {TextField} from '../../Components/TextField';

export function NoteField() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <TextField
      label={t('measure.note.label')}
      placeholder={t('measure.note.placeholder')}
      value={useAppSelector(selectNote)}
      maxCharacterCount={MAX_NOTE_LENGTH}
      returnKeyType="done"
      onChangeText={note => dispatch(setNote(note))}
    />
  );
}
