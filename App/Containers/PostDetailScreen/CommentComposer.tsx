import {useTranslation} from 'react-i18next';
import {ActivityIndicator, Keyboard, TextInput, View} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {usePalette} from '../../Theme';
import {useStyles} from './PostDetailScreenStyle';
import {TEXT_LIMITS} from '../../../core/contracts/community';
import {countCharacters} from '../../../core/contracts/text';
import {buildCommentBody, EMPTY_DRAFT, getCommentDraftKey} from '../../Models/Draft';
import {discardDraft, submitCommentDraft, updateDraft} from '../../Stores/Drafts/Actions';
import {selectDraft, selectSendStatus} from '../../Stores/Drafts/Selectors';
import {AppText} from '../../Components/AppText';
import {Banner} from '../../Components/Banner';
import {IconButton} from '../../Components/IconButton';

/** Reads the draft itself, so that typing does not render the comment list again. */
export function CommentComposer({postId}: {postId: string}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const palette = usePalette();
  const draftKey = getCommentDraftKey(postId);
  const draft = useAppSelector(state => selectDraft(state, draftKey)) ?? EMPTY_DRAFT;
  const {isSending, errorMessage} = useAppSelector(state => selectSendStatus(state, draftKey));
  const characterCount = countCharacters(draft.body);
  const maxCharacterCount = TEXT_LIMITS.comment.max;
  const excessCount = characterCount - maxCharacterCount;

  function sendComment() {
    Keyboard.dismiss();
    dispatch(submitCommentDraft(postId));
  }

  return (
    <>
      {errorMessage !== null && <Banner severity="error" message={errorMessage} />}
      <View style={styles.composer}>
        <TextInput
          multiline
          aria-label={t('postDetail.commentField')}
          placeholder={t('postDetail.commentField')}
          placeholderTextColor={palette.secondaryText}
          value={draft.body}
          readOnly={isSending}
          onChangeText={body => dispatch(body ? updateDraft(draftKey, {...draft, body}) : discardDraft(draftKey))}
          style={[styles.composerInput, draft.body === '' && styles.emptyComposerInput]}
        />
        <View style={styles.sendButton}>
          {isSending ? (
            <ActivityIndicator color={palette.link} aria-label={t('common.loading')} />
          ) : (
            <IconButton
              icon="send"
              label={t('postDetail.send')}
              isDisabled={buildCommentBody(draft) === null}
              onPress={sendComment}
            />
          )}
        </View>
      </View>
      {characterCount > 0 && (
        <AppText
          role={excessCount > 0 ? 'alert' : undefined}
          variant="small"
          colour={excessCount > 0 ? 'danger' : 'secondaryText'}
        >
          {excessCount > 0
            ? t('common.textTooLong', {count: excessCount})
            : t('common.characterCount', {characterCount, maxCharacterCount})}
        </AppText>
      )}
    </>
  );
}
