import type {CompanyRecord, Instant, Language} from '../records/base';

export const MAX_MESSAGE_LENGTH = 2000;

/** What a driver calls the managers, in the app and in notifications. */
export const MANAGEMENT: Record<Language, string> = {
  en: 'Management',
  nl: 'Kantoor',
  fr: 'Exploitation',
};

/**
 * Written by the server. The id names the members: `group_{driverId}` for a
 * driver and all managers, `direct_{a}_{b}` for two users with a < b.
 */
export interface Conversation extends CompanyRecord {
  kind: 'group' | 'direct';
  memberIds: readonly string[];
  last: Pick<Message, 'id' | 'senderId' | 'text' | 'ordinal'>;
  lastSentAt: Instant;
  /** Per member, how many messages others sent after the read mark `since`. */
  unread: Record<string, {count: number; since: Instant}>;
}

/** The document's id is its `clientId`. */
export interface Message extends CompanyRecord {
  conversationId: string;
  senderId: string;
  clientId: string;
  text: string;
  /** The sender's clock at the tap. */
  writtenAt: Instant;
  /** The server's clock at delivery. Null until the server has reported it. */
  sentAt: Instant | null;
  /** Orders the messages of one batch, which share a `sentAt`. */
  ordinal: number;
}

/** Its id is `{conversationId}_{userId}`. It only moves forward. */
export interface ReadMarker extends CompanyRecord {
  conversationId: string;
  userId: string;
  /** The `sentAt` of the last message that the user has seen. */
  readUpToAt: Instant;
}

export type PushTarget =
  | {screen: 'thread'; conversationId: string; sentAt: Instant}
  | {screen: 'orders'}
  | {screen: 'sheet'; workdayId: string};

export interface PushPayload {
  /** Sending the same id again notifies nobody twice. */
  id: string;
  title: string;
  body: string;
  target: PushTarget;
}

export interface InboxNotification extends CompanyRecord, PushPayload {
  userId: string;
  createdAt: Instant;
}
