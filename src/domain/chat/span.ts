import {pick} from 'es-toolkit';
import {compareMessages, type Position} from './order';

export const PAGE_SIZE = 50;

/**
 * The stretch of a thread that the phone has received without a gap. Older
 * messages on the phone stay hidden until paging has joined them to it.
 */
export interface Span {
  oldest: Position;
  newest: Position;
  /** Whether `oldest` is the thread's first message. */
  fromStart: boolean;
}

const positionOf = (message: Position): Position =>
  pick(message, ['sentAt', 'ordinal', 'id']);

/** `page` holds the server's latest messages, newest first. */
export function withLatestPage(
  span: Span | null,
  page: readonly Position[],
): Span | null {
  const [newest] = page;
  const oldest = page.at(-1);
  if (!newest || !oldest) return span;
  const joins =
    span &&
    compareMessages(oldest, span.newest) <= 0 &&
    compareMessages(oldest, span.oldest) >= 0;
  return joins
    ? {...span, newest: positionOf(newest)}
    : {
        oldest: positionOf(oldest),
        newest: positionOf(newest),
        fromStart: page.length < PAGE_SIZE,
      };
}

/** `page` holds the messages just before `before`, newest first. */
export function withOlderPage(
  span: Span | null,
  before: Position,
  page: readonly Position[],
): Span | null {
  // A burst of new messages may have started a new span while the page was on its way.
  if (!span || !isInSpan(span, before)) return span;
  return {
    ...span,
    oldest: positionOf(page.at(-1) ?? before),
    fromStart: page.length < PAGE_SIZE,
  };
}

export function isInSpan(span: Span | null, message: Position): boolean {
  return !span || compareMessages(message, span.oldest) >= 0;
}
