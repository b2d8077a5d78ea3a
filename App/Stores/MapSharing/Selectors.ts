import type {RootState} from '..';
import type {Session} from '../../Models/Session';

export function selectShareStatus({mapSharing}: RootState, {id, mapPointId}: Session) {
  if (mapPointId !== null) return mapSharing.sharingSessionIds.includes(id) ? 'sharing' : 'shared';
  return mapSharing.withdrawingSessionIds.includes(id) ? 'withdrawing' : 'private';
}

export const selectSharingFailure = (state: RootState) => state.mapSharing.failureMessage;
