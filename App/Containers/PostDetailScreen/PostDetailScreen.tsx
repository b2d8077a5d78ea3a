import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {useContentMenu} from './useContentMenu';
import {useSentCommentScroll} from './useSentCommentScroll';
import {EMPTY_PAGED_LIST} from '../../Models/PagedList';
import type {StackScreenProps} from '../../Navigators/Routes';
import {openPost, requestCommentPage, requestContentDialog, requestReaction} from '../../Stores/PostDetail/Actions';
import {
  selectComments,
  selectIsPostMissing,
  selectOpenPost,
  selectOpenPostId,
  selectSentCommentId,
} from '../../Stores/PostDetail/Selectors';
import {selectAccountScope, selectIsOnline} from '../../Stores/Runtime/Selectors';
import {AppText} from '../../Components/AppText';
import {PagedListView} from '../../Components/PagedListView';
import type {PopupMenuItem} from '../../Components/PopupMenu';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {StatusView} from '../../Components/StatusView';
import {CommentComposer} from './CommentComposer';
import {CommentRow} from './CommentRow';
import {ContentDialogHost} from './ContentDialogHost';
import {PostContent} from './PostContent';

export function PostDetailScreen({navigation, route}: StackScreenProps<'PostDetail'>) {
  const {postId} = route.params;
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const listContentActions = useContentMenu();
  const accountScope = useAppSelector(selectAccountScope);
  const isOnline = useAppSelector(selectIsOnline);
  const isOpen = useAppSelector(selectOpenPostId) === postId;
  const post = useAppSelector(state => (isOpen ? selectOpenPost(state) : null));
  const isMissing = useAppSelector(selectIsPostMissing) && isOpen;
  const comments = useAppSelector(selectComments);
  const scrollProps = useSentCommentScroll(useAppSelector(selectSentCommentId));

  useEffect(() => {
    if (isFocused) dispatch(openPost(postId));
  }, [dispatch, isFocused, postId, accountScope]);

  const isOwn = post?.authorHash === accountScope;
  const menuItems: PopupMenuItem[] = [
    {label: t('community.refresh'), icon: 'refresh', onSelect: () => dispatch(requestCommentPage('refresh'))},
  ];
  if (isOwn) {
    menuItems.push({
      label: t('postDetail.edit'),
      icon: 'pencil-outline',
      onSelect: () => navigation.navigate('Compose', {postId}),
    });
  }
  if (post) menuItems.push(...listContentActions(post));

  return (
    <ScreenLayout
      title={t('postDetail.title')}
      isScrollable={isMissing}
      menuItems={menuItems}
      footer={post && <CommentComposer postId={postId} />}
      onBack={navigation.goBack}
    >
      {isMissing ? (
        <StatusView
          icon="eye-off-outline"
          title={t('postDetail.missingTitle')}
          message={t('postDetail.missingMessage')}
          action={{label: t('postDetail.backToFeed'), onPress: () => navigation.popTo('Tabs', {screen: 'Community'})}}
        />
      ) : (
        <PagedListView
          key={postId}
          {...scrollProps}
          list={post ? comments : {...EMPTY_PAGED_LIST, failure: comments.failure}}
          isOnline={isOnline}
          header={
            post && (
              <PostContent
                post={post}
                isOwn={isOwn}
                onReact={(type, isActive) => dispatch(requestReaction({postId, type, isActive}))}
                onReport={() => dispatch(requestContentDialog({kind: 'report', target: post}))}
              />
            )
          }
          emptyView={
            <AppText colour="secondaryText">
              {t(post?.commentCount ? 'postDetail.onlyBlockedComments' : 'postDetail.noComments')}
            </AppText>
          }
          renderItem={({item: comment}) => (
            <CommentRow
              comment={comment}
              isOwn={comment.authorHash === accountScope}
              listContentActions={listContentActions}
            />
          )}
          onLoad={mode => dispatch(requestCommentPage(mode))}
        />
      )}
      {isFocused && <ContentDialogHost />}
    </ScreenLayout>
  );
}
