import type {PushGateway, PushHandler} from './gateway';

/** Delivers within one process, to registered users only. For tests and development. */
export function createInProcessGateway(): PushGateway {
  const registered = new Set<string>();
  const handlers = new Set<PushHandler>();
  const delivered = new Set<string>();
  return {
    register(userId) {
      registered.add(userId);
      return () => registered.delete(userId);
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async send(userId, payload) {
      const key = `${userId}/${payload.id}`;
      if (!registered.has(userId) || delivered.has(key)) return;
      delivered.add(key);
      await Promise.all(Array.from(handlers, async handle => handle(payload)));
    },
  };
}
