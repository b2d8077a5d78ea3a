import type {PushMessage, PushService} from '../../App/Services/PushService';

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
