import {usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {shallowEqual, useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {formatDateTime, formatDuration} from '../../Helpers/Formatting';
import {joinDetails} from '../../Helpers/SessionFormatting';
import {createFormFields, isBlank, isFormValid} from './DiaryForm';
import type {NewDiaryEntry} from '../../Models/DiaryEntry';
import type {StackScreenProps} from '../../Navigators/Routes';
import {requestDiaryEntryDeletion, submitDiaryEntry} from '../../Stores/Diary/Actions';
import {selectIsWritingDiary} from '../../Stores/Diary/Selectors';
import {Banner} from '../../Components/Banner';
import {ConfirmationModal} from '../../Components/ConfirmationModal';
import {ListRow} from '../../Components/ListRow';
import type {PopupMenuItem} from '../../Components/PopupMenu';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {ToggleRow} from '../../Components/ToggleRow';
import {DescriptionFields} from './DescriptionFields';
import {IntervalFields} from './IntervalFields';

export function DiaryEntryScreen({navigation, route}: StackScreenProps<'DiaryEntry'>) {
  const {id} = route.params.entry;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isWriting = useAppSelector(selectIsWritingDiary);
  const [initialFields] = useState(() => createFormFields(route.params.entry));
  const [fields, setFields] = useState(initialFields);
  const [hasSubmitted, setSubmitted] = useState(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmingDeletion, setConfirmingDeletion] = useState(false);
  const {sessionId} = fields;
  const updateFields = (changes: Partial<NewDiaryEntry>) => setFields(previous => ({...previous, ...changes}));
  const deleteItem: PopupMenuItem = {
    label: t('common.delete'),
    icon: 'delete-outline',
    isDestructive: true,
    onSelect: () => setConfirmingDeletion(true),
  };

  usePreventRemove(!isWriting && !shallowEqual(fields, initialFields), ({data}) => setBlockedAction(data.action));

  function submitForm() {
    setSubmitted(true);
    if (isFormValid(fields)) dispatch(submitDiaryEntry({id, fields}));
  }

  return (
    <ScreenLayout
      title={t('diary.entryTitle')}
      onBack={navigation.goBack}
      menuItems={id ? [deleteItem] : []}
      footer={
        <>
          {hasSubmitted && !isFormValid(fields) && (
            <Banner severity="error" message={t(isBlank(fields) ? 'diary.descriptionRequired' : 'diary.invalid')} />
          )}
          <PrimaryButton
            label={t('common.save')}
            isBusy={isWriting}
            onPress={id && isBlank(fields) ? deleteItem.onSelect : submitForm}
          />
        </>
      }
    >
      {sessionId ? (
        <View>
          <ListRow
            icon="chart-line"
            title={formatDateTime(fields.startedAt, fields.utcOffsetMinutes)}
            subtitle={joinDetails([
              t(`diary.kinds.${fields.kind}`),
              formatDuration((fields.endedAt - fields.startedAt) / 1000),
            ])}
            onPress={() => navigation.popTo('SessionDetail', {sessionId})}
          />
          <ToggleRow
            icon="account-outline"
            title={t('diary.exclusion')}
            subtitle={t('diary.exclusionHint')}
            isChecked={fields.isExcluded}
            onChange={isExcluded => updateFields({isExcluded})}
          />
        </View>
      ) : (
        <IntervalFields interval={fields} onChange={updateFields} />
      )}
      <DescriptionFields fields={fields} onChange={updateFields} />
      {blockedAction && (
        <ConfirmationModal
          isDestructive
          title={t('diary.discardQuestion')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('diary.keepEditing')}
          onCancel={() => setBlockedAction(null)}
          onConfirm={() => {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          }}
        />
      )}
      {id && isConfirmingDeletion ? (
        <ConfirmationModal
          isDestructive
          title={t('diary.deleteQuestion')}
          message={t('diary.deleteWarning')}
          confirmLabel={t('common.delete')}
          onCancel={() => setConfirmingDeletion(false)}
          onConfirm={() => {
            setConfirmingDeletion(false);
            dispatch(requestDiaryEntryDeletion(id));
          }}
        />
      ) : null}
    </ScreenLayout>
  );
}
