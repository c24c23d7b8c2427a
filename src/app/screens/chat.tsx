import {BroadcastScreen} from '@/features/messages/ui/BroadcastScreen';
import {MessagesScreen} from '@/features/messages/ui/MessagesScreen';
import {NewChatScreen} from '@/features/messages/ui/NewChatScreen';
import {ThreadScreen} from '@/features/messages/ui/ThreadScreen';
import type {ScreenSet} from './screenSet';

export const chatScreens = {
  Messages: MessagesScreen,
  Thread: ThreadScreen,
  NewChat: NewChatScreen,
  Broadcast: BroadcastScreen,
} satisfies ScreenSet;
