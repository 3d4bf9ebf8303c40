const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu;
const CONNECTING_WORDS = ['the', 'of', 'at', 'and', 'in', 'for'];

/** "Maya Ortiz" → "MO", "mayflick" → "MA". A name without letters or digits gives "?". */
export function getInitials(name) {
  const words = (name.normalize('NFC').match(WORD_PATTERN) ?? ['?']).map((word) => [...word]);
  const initials = words.length === 1 ? words[0].slice(0, 2) : [words[0][0], words.at(-1)[0]];
  return initials.join('').toUpperCase();
}

/** "Ohio State University-Main Campus" → "OS", "The University of Akron" → "UA". */
export function getSchoolInitials(name) {
  const words = name.normalize('NFC').match(WORD_PATTERN) ?? [];
  const mainWords = words.filter((word) => !CONNECTING_WORDS.includes(word.toLowerCase()));
  return getInitials(mainWords.slice(0, 2).join(' '));
}
