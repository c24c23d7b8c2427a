import {Autolinker} from 'autolinker';

export interface TextPart {
  text: string;
  /** An http, https or tel address, when the part can be tapped. */
  url?: string;
}

interface Link extends TextPart {
  offset: number;
}

// Autolinker misses national numbers such as 0470/12.34.56, so phones are found here.
const INTERNATIONAL = String.raw`(?:\+|00)[1-9]\d(?: ?\(0\))?(?:[ ./-]?\d){7,11}`;
const NATIONAL = String.raw`0[1-9](?:[ ./-]?\d){7,8}`;
const DATE = String.raw`\d\d[./-]\d\d?[./-](?:\d\d){1,2} `;
const PHONE = new RegExp(
  String.raw`(?<![\w+./-])(?!${DATE})(?:${INTERNATIONAL}|${NATIONAL})(?!\w|:\d)`,
  'g',
);

function webLinks(text: string): Link[] {
  return Autolinker.parse(text, {email: false, phone: false})
    .map(match => ({
      offset: match.getOffset(),
      text: match.getMatchedText(),
      url: match.getAnchorHref(),
    }))
    .filter(({url}) => /^https?:\/\//i.test(url));
}

function phoneLinks(text: string): Link[] {
  return Array.from(text.matchAll(PHONE), match => ({
    offset: match.index,
    text: match[0],
    url: `tel:${match[0].replace(/\(0\)|[^+\d]/g, '')}`,
  }));
}

function splitAt(text: string, links: readonly Link[]): TextPart[] {
  const parts: TextPart[] = [];
  let end = 0;
  for (const {offset, ...link} of links) {
    // Autolinker also reports an address inside another one.
    if (offset < end) continue;
    parts.push({text: text.slice(end, offset)}, link);
    end = offset + link.text.length;
  }
  return [...parts, {text: text.slice(end)}].filter(part => part.text !== '');
}

/** The text, unchanged, cut into plain parts, web links and phone numbers. */
export function splitLinks(text: string): TextPart[] {
  return splitAt(text, webLinks(text)).flatMap(part =>
    part.url ? part : splitAt(part.text, phoneLinks(part.text)),
  );
}
