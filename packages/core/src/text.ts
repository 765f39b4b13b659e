export function codePointLength(text: string): number {
  return [...text].length;
}

/** One line as it is stored: composed, with single spaces and none at the ends. */
export function tidyLine(text: string): string {
  return text.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Free text as it is stored: composed, with plain line ends and no space at the ends. */
export function tidyProse(text: string): string {
  return text.normalize("NFC").replace(/\r\n?/g, "\n").trim();
}

/** Letters that people type without their stroke, and that Unicode does not decompose. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ð: "d",
  þ: "th",
  ı: "i",
  ς: "σ",
  "’": "'",
};

/** Equal for two names that differ only in case, accents, spaces or invisible characters. */
export function matchKey(text: string): string {
  const bare = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\p{Default_Ignorable_Code_Point}/gu, "");
  return tidyLine([...bare].map((letter) => PLAIN_LETTERS[letter] ?? letter).join(""));
}
