import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useStyles} from './ComposeScreenStyle';
import {POST_CATEGORIES, TEXT_LIMITS, type TextLimits} from '../../../core/contracts/community';
import {isTooShort, type Draft} from '../../Models/Draft';
import {AppText} from '../../Components/AppText';
import {ChoiceChips} from '../../Components/ChoiceChips';
import {TextField} from '../../Components/TextField';

interface PostFormProps {
  draft: Draft;
  /** Missing input is an error only after an attempt to send; excess input is one at once. */
  hasSubmitted: boolean;
  isSending: boolean;
  onChange(changes: Partial<Draft>): void;
}

export function PostForm({draft, hasSubmitted, isSending, onChange}: PostFormProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const getFieldProps = (field: 'title' | 'body', limits: TextLimits) => ({
    label: t(`compose.${field}`),
    value: draft[field],
    readOnly: isSending,
    maxCharacterCount: limits.max,
    errorMessage: hasSubmitted && isTooShort(draft[field], limits) ? t('compose.tooShort', {min: limits.min}) : null,
    onChangeText: (text: string) => onChange({[field]: text}),
  });
  return (
    <>
      <View style={styles.categoryField}>
        <AppText variant="small" colour="secondaryText">
          {t('compose.category')}
        </AppText>
        <ChoiceChips
          label={t('compose.category')}
          options={POST_CATEGORIES.map(value => ({value, label: t(`community.categories.${value}`)}))}
          selectedValue={draft.category}
          onSelect={category => !isSending && category !== draft.category && onChange({category})}
        />
        {hasSubmitted && !draft.category && (
          <AppText role="alert" variant="small" colour="danger">
            {t('compose.categoryMissing')}
          </AppText>
        )}
      </View>
      <TextField {...getFieldProps('title', TEXT_LIMITS.postTitle)} />
      <TextField
        {...getFieldProps('body', TEXT_LIMITS.postBody)}
        multiline
        placeholder={t('compose.bodyPlaceholder')}
        style={styles.bodyInput}
      />
    </>
  );
}
