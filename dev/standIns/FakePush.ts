import type {PushMessage, PushService} from '../../App/Services/PushService';
import type {Post} from '../../core/contracts/community';
import type {Page} from '../../core/contracts/paging';

export interface FakePush extends PushService {
  emitMessage(message: PushMessage): void;
}

/** A push service without a vendor: messages arrive only through `emitMessage`. */
export function createFakePush({requestPermission, register}: Omit<PushService, 'onMessage'>): FakePush {
  const handlers = new Set<(message: PushMessage) => void>();
  return {
    requestPermission,
    register,
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    emitMessage: message => handlers.forEach(handler => handler(message)),
  };
}

/** The message opens the newest post, if the server has one. */
export async function createSampleMessage(apiBaseUrl: string): Promise<PushMessage> {
  const response = await fetch(`${apiBaseUrl}/posts`).catch(() => null);
  const post = response?.ok ? ((await response.json()) as Page<Post>).items.at(0) : undefined;
  return {title: 'New comment', body: post?.title ?? 'This is a test message.', postId: post?.id};
}
