export interface BackgroundNotification {
  title: string;
  description: string;
}

/** Keeps capture and timers running while the screen is off. */
export interface BackgroundTaskService {
  /** Call in the foreground, after the microphone permission is granted. */
  start(notification: BackgroundNotification): Promise<void>;
  /** Idempotent. */
  stop(): Promise<void>;
}
