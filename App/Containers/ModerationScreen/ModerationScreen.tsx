import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {
  getTargetId,
  MODERATION_ACTIONS,
  MODERATION_LISTS,
  type ModerationAction,
  type ModerationItem,
  type ModerationList,
} from '../../../core/contracts/community';
import type {PageLoadMode} from '../../Models/PagedList';
import type {StackScreenProps} from '../../Navigators/Routes';
import {requestDecision, requestModerationPage} from '../../Stores/Moderation/Actions';
import {selectModerationItems, selectPendingActions} from '../../Stores/Moderation/Selectors';
import {selectIsOnline} from '../../Stores/Runtime/Selectors';
import {ChoiceChips} from '../../Components/ChoiceChips';
import {PagedListView} from '../../Components/PagedListView';
import {ScreenLayout} from '../../Components/ScreenLayout';
import {StatusView} from '../../Components/StatusView';
import {ModerationCard} from './ModerationCard';

function listActions(list: ModerationList, {post, comment}: ModerationItem): readonly ModerationAction[] {
  if (list === 'hidden') return ['restore'];
  return (comment ?? post).status === 'hidden' ? MODERATION_ACTIONS : ['hide', 'dismiss'];
}

export function ModerationScreen({navigation}: StackScreenProps<'Moderation'>) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const [list, setList] = useState<ModerationList>('queue');
  const items = useAppSelector(state => selectModerationItems(state, list));
  const pendingActions = useAppSelector(selectPendingActions);
  const isOnline = useAppSelector(selectIsOnline);
  const loadPage = (mode: PageLoadMode) => dispatch(requestModerationPage({list, mode}));

  useEffect(() => {
    dispatch(requestModerationPage({list, mode: 'first'}));
  }, [dispatch, list]);

  return (
    <ScreenLayout
      title={t('moderation.title')}
      isScrollable={false}
      menuItems={[{label: t('community.refresh'), icon: 'refresh', onSelect: () => loadPage('refresh')}]}
      onBack={navigation.goBack}
    >
      <PagedListView
        list={items}
        isOnline={isOnline}
        header={
          <ChoiceChips
            label={t('moderation.list')}
            options={MODERATION_LISTS.map(value => ({value, label: t(`moderation.lists.${value}`)}))}
            selectedValue={list}
            onSelect={setList}
          />
        }
        emptyView={
          <StatusView
            icon="check-circle-outline"
            title={t(`moderation.empty.${list}.title`)}
            message={t(`moderation.empty.${list}.message`)}
          />
        }
        keyExtractor={getTargetId}
        renderItem={({item}) => (
          <ModerationCard
            item={item}
            actions={listActions(list, item)}
            pendingAction={pendingActions[getTargetId(item)]}
            onAction={action => dispatch(requestDecision({targetId: getTargetId(item), action}))}
            onOpenPost={() => navigation.navigate('PostDetail', {postId: item.post.id})}
          />
        )}
        onLoad={loadPage}
      />
    </ScreenLayout>
  );
}
