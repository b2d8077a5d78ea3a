import {createAction} from '@reduxjs/toolkit';

import type {Post} from '../../../core/contracts/community';
import type {PageEvent, PageLoadMode} from '../../Models/PagedList';
import type {FeedFilter} from './InitialState';

export const openFeed = createAction('feed/openFeed');
export const setFeedFilter = createAction<Partial<FeedFilter>>('feed/setFeedFilter');
export const requestFeedPage = createAction<PageLoadMode>('feed/requestFeedPage');
export const applyFeedEvent = createAction<PageEvent<Post>>('feed/applyFeedEvent');
/** Discards the loaded posts, so that the feed reloads when it is next opened. */
export const invalidateFeed = createAction('feed/invalidateFeed');
