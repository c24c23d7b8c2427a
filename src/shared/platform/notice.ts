import type {PushTarget} from '@/domain/chat/records';

export type NoticeTarget = PushTarget | {screen: 'home'};

export interface NoticeText {
  title: string;
  body: string;
  /** What Android's notification settings call this kind of notice. */
  channelName: string;
}

export interface Notice extends NoticeText {
  /** Showing the same id again replaces the notice. */
  id: string;
  /** Where a tap leads. Each screen has its own Android channel. */
  target: NoticeTarget;
}
