export interface MapSharingState {
  sharingSessionIds: string[];
  withdrawingSessionIds: string[];
  /** Why the queue is waiting for a retry. */
  failureMessage: string | null;
}

export const initialMapSharingState: MapSharingState = {
  sharingSessionIds: [],
  withdrawingSessionIds: [],
  failureMessage: null,
};
