import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';

import {useAppSelector} from '../../Stores/Hooks';
import {selectAccount} from '../../Stores/Account/Selectors';
import {requestContentDialog} from '../../Stores/PostDetail/Actions';
import type {ContentDialog} from '../../Stores/PostDetail/InitialState';
import type {PopupMenuItem} from '../../Components/PopupMenu';

/** Returns a function that lists what the viewer can do with a post or a comment. */
export function useContentMenu() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const viewerHash = useAppSelector(state => selectAccount(state)?.hashedUserId);
  return useCallback(
    (target: ContentDialog['target']): PopupMenuItem[] => {
      const targetType = 'postId' in target ? 'Comment' : 'Post';
      const createHandler = (kind: ContentDialog['kind']) => () => dispatch(requestContentDialog({kind, target}));
      if (target.authorHash === viewerHash) {
        const kind = `delete${targetType}` as const;
        return [
          {label: t(`postDetail.${kind}`), icon: 'delete-outline', isDestructive: true, onSelect: createHandler(kind)},
        ];
      }
      const items: PopupMenuItem[] = [];
      if (!target.isReported) {
        items.push({
          label: t(`postDetail.report${targetType}`),
          icon: 'flag-outline',
          onSelect: createHandler('report'),
        });
      }
      if (viewerHash) {
        items.push({
          label: t('postDetail.blockAuthor'),
          icon: 'account-cancel-outline',
          onSelect: createHandler('blockAuthor'),
        });
      }
      return items;
    },
    [dispatch, t, viewerHash],
  );
}
