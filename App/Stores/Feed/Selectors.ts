import type {RootState} from '..';

export const selectFeedFilter = (state: RootState) => state.feed.filter;
export const selectFeedPosts = (state: RootState) => state.feed.posts;
