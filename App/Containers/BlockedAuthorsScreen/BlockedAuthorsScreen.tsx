import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {formatDate} from '../../Helpers/Formatting';
import {getPseudonym} from '../../Helpers/Pseudonym';
import type {StackScreenProps} from '../../Navigators/Routes';
import {requestBlockedAuthorPage, requestUnblock} from '../../Stores/Moderation/Actions';
import {selectBlockedAuthors} from '../../Stores/Moderation/Selectors';
import {selectIsOnline} from '../../Stores/Runtime/Selectors';
import {LinkButton} from '../../Components/LinkButton';
import {ListRow} from '../../Components/ListRow';
import {PagedListView} from '../../Components/PagedListView';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {StatusView} from '../../Components/StatusView';

export function BlockedAuthorsScreen({navigation}: StackScreenProps<'BlockedAuthors'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const blockedAuthors = useAppSelector(selectBlockedAuthors);
  const isOnline = useAppSelector(selectIsOnline);

  useEffect(() => {
    dispatch(requestBlockedAuthorPage('first'));
  }, [dispatch]);

  return (
    <ScreenLayout title={t('blockedAuthors.title')} isScrollable={false} onBack={navigation.goBack}>
      <PagedListView
        list={blockedAuthors}
        isOnline={isOnline}
        emptyView={
          <StatusView
            icon="account-cancel-outline"
            title={t('blockedAuthors.emptyTitle')}
            message={t('blockedAuthors.emptyMessage')}
          />
        }
        keyExtractor={author => author.authorHash}
        renderItem={({item: {authorHash, createdAt}}) => (
          <ListRow
            icon="account-cancel-outline"
            title={getPseudonym(authorHash)}
            subtitle={t('blockedAuthors.blockedOn', {date: formatDate(Date.parse(createdAt))})}
            trailing={
              <LinkButton label={t('blockedAuthors.unblock')} onPress={() => dispatch(requestUnblock(authorHash))} />
            }
          />
        )}
        onLoad={mode => dispatch(requestBlockedAuthorPage(mode))}
      />
    </ScreenLayout>
  );
}
