import type {Post, PostCategory} from '../../../core/contracts/community';
import {EMPTY_PAGED_LIST, type PagedList} from '../../Models/PagedList';

export interface FeedFilter {
  category: PostCategory | undefined;
  query: string;
}

interface FeedState {
  filter: FeedFilter;
  posts: PagedList<Post>;
}

export const EMPTY_FEED_FILTER: FeedFilter = {category: undefined, query: ''};

export const initialFeedState: FeedState = {filter: EMPTY_FEED_FILTER, posts: EMPTY_PAGED_LIST};
