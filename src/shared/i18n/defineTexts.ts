import {mapValues} from 'es-toolkit';
import type {Language} from '@/domain/records/base';

type Wording = Record<Language, string>;

export interface TextTree {
  [key: string]: Wording | TextTree;
}

export type InOneLanguage<T> = {
  [K in keyof T]: T[K] extends Wording ? string : InOneLanguage<T[K]>;
};

/** A text that lacks a language is a type error. Plural keys end in `_one` and `_other`. */
export function defineTexts<T extends TextTree>(tree: T): T {
  return tree;
}

const isWording = (node: Wording | TextTree): node is Wording =>
  typeof node.en === 'string';

export function inLanguage(tree: TextTree, language: Language): object {
  return mapValues(tree, node =>
    isWording(node) ? node[language] : inLanguage(node, language),
  );
}
