import {expect, type Page} from '@playwright/test';
import {range} from 'es-toolkit';
import {aMessage} from '../../__tests__/support/emulatorRecords';
import {commitWrites} from '../../functions/src/lib/admin';
import {insert} from '../../src/domain/changes/writes';
import type {User} from '../../src/domain/company/records';
import {goTo, shown} from './app';

export function conversationRow(page: Page, name: string) {
  return shown(page, 'conversation-row').filter({
    has: page.getByText(name, {exact: true}),
  });
}

export async function openInbox(page: Page) {
  if (await shown(page, 'nav-back').isVisible())
    await shown(page, 'nav-back').click();
  await goTo(page, 'messages');
}

export async function openThread(page: Page, name: string) {
  await openInbox(page);
  await conversationRow(page, name).click();
}

export async function startChat(page: Page, name: string) {
  await openInbox(page);
  await shown(page, 'new-chat').click();
  await shown(page, 'colleague-row').filter({hasText: name}).click();
}

export function bubble(page: Page, text: string) {
  return shown(page, 'message-bubble').filter({
    has: page.getByText(text, {exact: true}),
  });
}

export async function say(page: Page, text: string) {
  await shown(page, 'message-input').fill(text);
  await shown(page, 'message-send').click();
  await bubble(page, text).first().waitFor();
}

/** Oldest first. The list is inverted, so the page holds them the other way round. */
export async function textsInThread(page: Page) {
  return (await shown(page, 'message-text').allTextContents()).reverse();
}

export function expectThread(page: Page, texts: string[]) {
  return expect.poll(() => textsInThread(page)).toEqual(texts);
}

/** Stores messages whose texts are the numbers from `from` up to `to`, in one batch. */
export function postNumbered(
  sender: User,
  conversationId: string,
  from: number,
  to: number,
) {
  const sentAt = Date.now();
  return commitWrites(
    range(from, to).map(ordinal =>
      insert(
        'messages',
        aMessage(sender, conversationId, {
          text: `${ordinal}`,
          ordinal,
          sentAt,
          writtenAt: sentAt,
        }),
      ),
    ),
  );
}
