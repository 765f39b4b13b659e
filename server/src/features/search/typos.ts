/** A shorter text is one slip away from too much, and a longer one has too many slips to try. */
const FORGIVEN_LENGTH = { min: 4, max: 30 };

const ALPHABETS = [
  "abcdefghijklmnopqrstuvwxyz",
  "0123456789",
  "абвгдежзиклмнопрстуфхцчшщъыьэюяіє",
  "αβγδεζηθικλμνξοπρστυφχψω",
  "אבגדהוזחטיךכלםמןנסעףפץצקרשת",
  "ابتثجحخدذرزسشصضطظعغفقكلمنهويىة",
];

function slipsOf(typed: string[], keys: string[]): string[] {
  return typed.flatMap((letter, position) => {
    const before = typed.slice(0, position).join("");
    const [next = "", ...rest] = typed.slice(position + 1);
    const after = next + rest.join("");
    return [
      before + after,
      before + next + letter + rest.join(""),
      ...keys.flatMap((key) => [before + key + after, before + key + letter + after]),
    ];
  });
}

/** What someone may have meant, had they added, swapped, mistyped or left out one letter. */
export function prefixesOneSlipFrom(text: string): string[] {
  const typed = [...text];
  if (typed.length < FORGIVEN_LENGTH.min || typed.length > FORGIVEN_LENGTH.max) return [];
  const alphabets = ALPHABETS.filter((letters) => typed.some((letter) => letters.includes(letter)));

  // A prefix finds all that a longer one would, and sorting puts it just before them.
  const prefixes: string[] = [];
  for (const slip of slipsOf(typed, [" ", ...alphabets.join("")]).sort()) {
    const previous = prefixes.at(-1);
    if (!previous || !slip.startsWith(previous)) prefixes.push(slip);
  }
  return prefixes;
}
