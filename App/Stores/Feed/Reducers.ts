import {createReducer, isAnyOf} from '@reduxjs/toolkit';

import {applyPageEvent, EMPTY_PAGED_LIST} from '../../Models/PagedList';
import {GUEST_SCOPE} from '../../Services/Storage/ScopeStorage';
import {receivePost, removeAuthor, removePost} from '../PostDetail/Actions';
import {setAccountScope} from '../Runtime/Actions';
import {applyFeedEvent, invalidateFeed, setFeedFilter} from './Actions';
import {EMPTY_FEED_FILTER, initialFeedState} from './InitialState';

export const feedReducer = createReducer(initialFeedState, builder =>
  builder
    .addCase(setFeedFilter, (state, {payload}) => ({filter: {...state.filter, ...payload}, posts: EMPTY_PAGED_LIST}))
    .addCase(applyFeedEvent, (state, {payload}) => {
      state.posts = applyPageEvent(state.posts, payload, post => post.id);
    })
    .addCase(receivePost, ({posts}, {payload}) => {
      posts.items = posts.items.map(post => (post.id === payload.id ? payload : post));
    })
    .addCase(removePost, ({posts}, {payload: postId}) => {
      posts.items = posts.items.filter(post => post.id !== postId);
    })
    .addCase(removeAuthor, ({posts}, {payload: authorHash}) => {
      posts.items = posts.items.filter(post => post.authorHash !== authorHash);
    })
    .addCase(setAccountScope, (state, {payload: accountScope}) => {
      if (accountScope === GUEST_SCOPE) state.filter = EMPTY_FEED_FILTER;
    })
    .addMatcher(isAnyOf(invalidateFeed, setAccountScope), state => {
      state.posts = EMPTY_PAGED_LIST;
    }),
);
