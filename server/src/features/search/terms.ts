import { matchKey } from "@sidejudge/core";

/** After a separator, at a capital inside a handle, and at each sign of unspaced scripts. */
const WORD_START =
  /^|(?<![\p{L}\p{M}\p{N}'’])(?=[\p{L}\p{N}])|(?<=\p{Ll})(?=\p{Lu})|(?=[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}])/gu;

/** Like `matchKey`, and blind to punctuation too: "Gold's Gym" is "golds gym". */
export function searchKey(text: string): string {
  return matchKey(text.replace(/['’]/g, "").replace(/\p{P}/gu, " ")) || matchKey(text);
}

/** A name from each of its words on: "IronAnna Berg" gives "ironanna berg", "anna berg" and "berg". */
export function termsOf(name: string): { term: string; word: number }[] {
  const tails = [...name.matchAll(WORD_START)].map(({ index }) => searchKey(name.slice(index)));
  return [...new Set(tails)].map((term, word) => ({ term, word }));
}
