import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {buildPostInput, EMPTY_DRAFT, getPostDraftKey} from '../../Models/Draft';
import type {StackScreenProps} from '../../Navigators/Routes';
import {discardDraft, submitPostDraft, updateDraft} from '../../Stores/Drafts/Actions';
import {selectDraft, selectSendStatus} from '../../Stores/Drafts/Selectors';
import {selectOpenPost} from '../../Stores/PostDetail/Selectors';
import {Banner} from '../../Components/Banner';
import {ConfirmationModal} from '../../Components/ConfirmationModal';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {PostForm} from './PostForm';

/** Leaving keeps the draft, so it asks no question. */
export function ComposeScreen({navigation, route}: StackScreenProps<'Compose'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const postId = route.params?.postId;
  const draftKey = getPostDraftKey(postId);
  const changedDraft = useAppSelector(state => selectDraft(state, draftKey));
  const {isSending, errorMessage} = useAppSelector(state => selectSendStatus(state, draftKey));
  const openPost = useAppSelector(selectOpenPost);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);

  const {category, title, body} = openPost && openPost.id === postId ? openPost : EMPTY_DRAFT;
  const draft = changedDraft ?? {...EMPTY_DRAFT, category, title, body};
  const isValid = buildPostInput(draft) !== null;
  const footerMessage = hasSubmitted && !isValid ? t('compose.invalid') : errorMessage;

  function submitDraft() {
    setHasSubmitted(!isValid);
    if (!isValid) return;
    if (changedDraft) dispatch(submitPostDraft(postId));
    else navigation.goBack();
  }

  function confirmDiscard() {
    setIsDiscarding(false);
    dispatch(discardDraft(draftKey));
    navigation.goBack();
  }

  return (
    <ScreenLayout
      title={t(postId ? 'compose.editTitle' : 'compose.newTitle')}
      onBack={navigation.goBack}
      menuItems={
        changedDraft && !isSending
          ? [
              {
                label: t('compose.discard'),
                icon: 'delete-outline',
                isDestructive: true,
                onSelect: () => setIsDiscarding(true),
              },
            ]
          : []
      }
      footer={
        <>
          {footerMessage !== null && <Banner severity="error" message={footerMessage} />}
          <PrimaryButton
            label={t(postId ? 'compose.save' : 'compose.publish')}
            isBusy={isSending}
            onPress={submitDraft}
          />
        </>
      }
    >
      <PostForm
        draft={draft}
        hasSubmitted={hasSubmitted}
        isSending={isSending}
        onChange={changes => dispatch(updateDraft(draftKey, {...draft, ...changes}))}
      />
      <Banner
        message={t('compose.privacyNotice')}
        action={{label: t('compose.rules'), onPress: () => navigation.navigate('CommunityRules')}}
      />
      {isDiscarding && (
        <ConfirmationModal
          title={t('compose.discardTitle')}
          message={t('compose.discardMessage')}
          confirmLabel={t('common.discard')}
          isDestructive
          onConfirm={confirmDiscard}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </ScreenLayout>
  );
}
