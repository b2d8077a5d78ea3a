export interface PushMessage {
  title: string;
  body: string;
  postId?: string;
}

export interface PushService {
  /** Resolves to true when notifications are allowed. */
  requestPermission(): Promise<boolean>;
  /** Returns the opaque token that the server stores. */
  register(): Promise<string>;
  /** Returns the unsubscribe function. */
  onMessage(handler: (message: PushMessage) => void): () => void;
}
