const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Letters that Unicode normalization does not decompose into a base letter and a mark. */
const BASE_LETTERS = { ı: 'i', ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe', ς: 'σ' };
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes case and accents, so that `jose` matches José and `isik` matches Işık. */
export function normalizeSearchText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(/’/g, "'")
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter]);
}
