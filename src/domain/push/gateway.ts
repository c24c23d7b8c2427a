import type {PushPayload} from '../chat/records';

export type PushHandler = (payload: PushPayload) => void | Promise<void>;

/** The server's side. */
export interface PushSender {
  send(userId: string, payload: PushPayload): Promise<void>;
}

/** The device's side. Each method returns the function that undoes it. */
export interface PushReceiver {
  register(userId: string): () => void;
  onMessage(handler: PushHandler): () => void;
}

export interface PushGateway extends PushSender, PushReceiver {}
