export interface NetworkStatus {
  isOnline: boolean;
  /** Wi-Fi or Ethernet. */
  isUnmetered: boolean;
}

export interface NetworkStatusService {
  /** Calls `listener` with the current status, then on each change. Returns the unsubscribe function. */
  subscribe(listener: (status: NetworkStatus) => void): () => void;
}
