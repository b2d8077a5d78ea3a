import {createAction} from '@reduxjs/toolkit';

import type {PointReference} from '../../Services/Storage/MapSharingRepository';
import type {MapSharingState} from './InitialState';

/** The payload is the session ID. */
export const shareSession = createAction<string>('mapSharing/shareSession');
export const withdrawShare = createAction<PointReference>('mapSharing/withdrawShare');
export const setSharingQueue = createAction<Omit<MapSharingState, 'failureMessage'>>('mapSharing/setSharingQueue');
export const setSharingFailure = createAction<string | null>('mapSharing/setSharingFailure');
