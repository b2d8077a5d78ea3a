import {useIsFocused, useScrollToTop} from '@react-navigation/native';
import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {FlatList} from 'react-native';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import type {Post} from '../../../core/contracts/community';
import type {TabScreenProps} from '../../Navigators/Routes';
import {requestCompose} from '../../Stores/Drafts/Actions';
import {selectHasUnfinishedPost} from '../../Stores/Drafts/Selectors';
import {openFeed, requestFeedPage, setFeedFilter} from '../../Stores/Feed/Actions';
import {EMPTY_FEED_FILTER} from '../../Stores/Feed/InitialState';
import {selectFeedFilter, selectFeedPosts} from '../../Stores/Feed/Selectors';
import {selectAccountScope, selectIsOnline} from '../../Stores/Runtime/Selectors';
import {Banner} from '../../Components/Banner';
import {PagedListView} from '../../Components/PagedListView';
import {PrimaryButton} from '../../Components/PrimaryButton';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {StatusView} from '../../Components/StatusView';
import {FeedFilterBar} from './FeedFilterBar';
import {PostRow} from './PostRow';

export function CommunityScreen({navigation}: TabScreenProps<'Community'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const accountScope = useAppSelector(selectAccountScope);
  const isOnline = useAppSelector(selectIsOnline);
  const filter = useAppSelector(selectFeedFilter);
  const posts = useAppSelector(selectFeedPosts);
  const hasUnfinishedPost = useAppSelector(selectHasUnfinishedPost);
  const listRef = useRef<FlatList<Post>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    if (isFocused) dispatch(openFeed());
  }, [dispatch, isFocused, accountScope]);

  const openPost = useCallback((postId: string) => navigation.navigate('PostDetail', {postId}), [navigation]);
  const openCompose = () => dispatch(requestCompose());

  function refreshFeed() {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    dispatch(requestFeedPage('refresh'));
  }

  const emptyView =
    filter.category || filter.query.trim() ? (
      <StatusView
        icon="magnify"
        title={t('feed.noMatchTitle')}
        message={t('feed.noMatchMessage')}
        action={{label: t('feed.showAll'), onPress: () => dispatch(setFeedFilter(EMPTY_FEED_FILTER))}}
      />
    ) : (
      <StatusView icon="forum-outline" title={t('feed.emptyTitle')} message={t('feed.emptyMessage')} />
    );

  return (
    <ScreenLayout
      title={t('tabs.Community')}
      isScrollable={false}
      menuItems={[
        {label: t('community.refresh'), icon: 'refresh', onSelect: refreshFeed},
        {
          label: t('communityRules.title'),
          icon: 'shield-check-outline',
          onSelect: () => navigation.navigate('CommunityRules'),
        },
      ]}
      footer={<PrimaryButton icon="pencil-outline" label={t('feed.compose')} onPress={openCompose} />}
    >
      <PagedListView
        ref={listRef}
        list={posts}
        isOnline={isOnline}
        header={
          <>
            <FeedFilterBar filter={filter} onChange={changes => dispatch(setFeedFilter(changes))} />
            {hasUnfinishedPost && (
              <Banner
                icon="pencil-outline"
                message={t('feed.draftNotice')}
                action={{label: t('feed.continueDraft'), onPress: openCompose}}
              />
            )}
          </>
        }
        emptyView={emptyView}
        renderItem={({item: post}) => (
          <PostRow post={post} isOwn={post.authorHash === accountScope} onPress={openPost} />
        )}
        onLoad={mode => dispatch(requestFeedPage(mode))}
      />
    </ScreenLayout>
  );
}
