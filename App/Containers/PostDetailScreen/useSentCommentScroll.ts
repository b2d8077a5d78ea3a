import {useEffect, useMemo, useRef} from 'react';
import type {FlatList, ViewToken} from 'react-native';

import type {PostComment} from '../../../core/contracts/community';

/**
 * Returns list props that scroll to a newly sent comment. A virtualised list grows as its rows are measured, so one
 * scroll would stop short: it repeats until the comment is in view.
 */
export function useSentCommentScroll(sentCommentId: string | null) {
  const listRef = useRef<FlatList<PostComment>>(null);
  const targetId = useRef<string | null>(null);

  useEffect(() => {
    targetId.current = sentCommentId;
    if (sentCommentId) listRef.current?.scrollToEnd({animated: false});
  }, [sentCommentId]);

  return useMemo(
    () => ({
      ref: listRef,
      viewabilityConfig: {itemVisiblePercentThreshold: 1, minimumViewTime: 300},
      onContentSizeChange(_width: number, height: number) {
        if (targetId.current) listRef.current?.scrollToOffset({offset: height, animated: false});
      },
      onViewableItemsChanged({viewableItems}: {viewableItems: ViewToken[]}) {
        if (viewableItems.some(token => token.key === targetId.current)) targetId.current = null;
      },
      onScrollBeginDrag() {
        targetId.current = null;
      },
    }),
    [],
  );
}
