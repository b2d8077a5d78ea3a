import {useTranslation} from 'react-i18next';
import {TextInput, View, type TextInputProps} from 'react-native';

import {
  CommonStyles,
  createThemedStyles,
  getControlFrame,
  getMaxFontScale,
  Sizes,
  Spacing,
  Typography,
  usePalette,
} from '../Theme';
import {countCharacters} from '../../core/contracts/text';
import {AppText} from './AppText';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  value: string;
  errorMessage?: string | null;
  /** Shows a counter, and an error past the limit. Longer input is kept, so that pasted text is never cut. */
  maxCharacterCount?: number;
}

export function TextField({label, errorMessage, maxCharacterCount, style, ...inputProps}: TextFieldProps) {
  const {t} = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const characterCount = countCharacters(inputProps.value);
  const excessCount = characterCount - (maxCharacterCount ?? Infinity);
  const message = errorMessage ?? (excessCount > 0 ? t('common.textTooLong', {count: excessCount}) : null);
  return (
    <View style={styles.field}>
      <View style={CommonStyles.row}>
        <AppText variant="small" colour="secondaryText" style={CommonStyles.fill}>
          {label}
        </AppText>
        {maxCharacterCount !== undefined && characterCount > 0 && (
          <AppText variant="small" colour={excessCount > 0 ? 'danger' : 'secondaryText'}>
            {t('common.characterCount', {characterCount, maxCharacterCount})}
          </AppText>
        )}
      </View>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        placeholderTextColor={palette.secondaryText}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          message ? styles.invalidInput : null,
          style,
        ]}
        {...inputProps}
      />
      {message ? (
        <AppText role="alert" variant="small" colour="danger">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  field: {gap: Spacing.xs},
  input: {
    fontFamily: Typography.body.fontFamily,
    fontSize: Typography.body.fontSize,
    minHeight: Sizes.controlHeight,
    padding: Spacing.sm,
    ...getControlFrame(palette),
    backgroundColor: palette.background,
    color: palette.text,
  },
  multilineInput: {minHeight: 2 * Sizes.controlHeight, textAlignVertical: 'top'},
  invalidInput: {borderColor: palette.danger},
}));
