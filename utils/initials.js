const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu;

/** "Maya Ortiz" → "MO", "mayflick" → "MA". A name without letters or digits gives "?". */
export function getInitials(name) {
  const words = (name.normalize('NFC').match(WORD_PATTERN) ?? ['?']).map((word) => [...word]);
  const initials = words.length === 1 ? words[0].slice(0, 2) : [words[0][0], words.at(-1)[0]];
  return initials.join('').toUpperCase();
}
