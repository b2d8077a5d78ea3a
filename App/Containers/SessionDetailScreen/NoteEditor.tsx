import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {MAX_NOTE_LENGTH} from '../../../core/contracts/sessionLimits';
import {countCharacters} from '../../../core/contracts/text';
import {ConfirmationModal} from '../../Components/ConfirmationModal';
import {TextField} from '../../Components/TextField';

interface NoteEditorProps {
  storedNote: string;
  hasFailed: boolean;
  onSave(note: string): void;
  onClose(): void;
}

export function NoteEditor({storedNote, hasFailed, onSave, onClose}: NoteEditorProps) {
  const {t} = useTranslation();
  const [note, setNote] = useState(storedNote);
  const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);

  if (isConfirmingDiscard) {
    return (
      <ConfirmationModal
        isDestructive
        title={t('diary.discardQuestion')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('diary.keepEditing')}
        onConfirm={onClose}
        onCancel={() => setConfirmingDiscard(false)}
      />
    );
  }
  return (
    <ConfirmationModal
      title={t('sessionDetail.editNote')}
      confirmLabel={t('common.save')}
      isConfirmDisabled={countCharacters(note) > MAX_NOTE_LENGTH}
      onConfirm={() => onSave(note)}
      onCancel={() => (note.trim() === storedNote ? onClose() : setConfirmingDiscard(true))}
    >
      <TextField
        autoFocus
        multiline
        label={t('sessionDetail.note')}
        value={note}
        maxCharacterCount={MAX_NOTE_LENGTH}
        errorMessage={hasFailed ? t('common.saveFailed') : null}
        onChangeText={setNote}
      />
    </ConfirmationModal>
  );
}
