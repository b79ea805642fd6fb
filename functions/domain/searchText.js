import deburr from 'lodash/deburr.js';

// Han ideographs, hiragana, and the iteration and prolonged sound marks. Katakana is folded first.
const CJK_RANGES = '\\u3005\\u3041-\\u309f\\u30fc\\u3400-\\u9fff\\u{20000}-\\u{323af}';
const CJK_PATTERN = new RegExp(`[${CJK_RANGES}]`, 'u');
const SCRIPT_RUN_PATTERN = new RegExp(`[${CJK_RANGES}]+|[^${CJK_RANGES}]+`, 'gu');
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const APOSTROPHE_PATTERN = /[`´‘’ʻʼʾʿ′]/g;
const KATAKANA_PATTERN = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;
const ASCII_PATTERN = /^[ -_a-z]*$/;
const PLAIN_WORDS_PATTERN = /^[a-z0-9]+( [a-z0-9]+)*$/;

function convertToHiragana(character) {
  return String.fromCharCode(character.charCodeAt(0) - KATAKANA_OFFSET);
}

/** Folds case, accents, ligatures, character width, kana and apostrophe variants. */
function foldText(text) {
  if (ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  // deburr maps the letters that have no decomposition, such as œ, ß and ł.
  return deburr(text.replace(APOSTROPHE_PATTERN, "'").normalize('NFKD').toLowerCase())
    .normalize('NFC')
    .replaceAll('ς', 'σ')
    .replace(KATAKANA_PATTERN, convertToHiragana);
}

function splitWords(foldedText) {
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** Returns the folded words of `text`, separated by single spaces. */
export function normalizeText(text) {
  const foldedText = foldText(text);
  return PLAIN_WORDS_PATTERN.test(foldedText)
    ? foldedText
    : splitWords(foldedText.replaceAll("'", '')).join(' ');
}

/** Splits Chinese and Japanese runs into overlapping pairs, followed by the last character. */
function splitCjkRuns(word) {
  if (!CJK_PATTERN.test(word)) {
    return [word];
  }
  return word.match(SCRIPT_RUN_PATTERN).flatMap((run) => {
    const characters = CJK_PATTERN.test(run) ? [...run] : [run];
    return characters.map((character, index) => character + (characters[index + 1] ?? ''));
  });
}

/** A name matches a query when each query token is a prefix of one of its name tokens. */
export function getQueryTokens(text) {
  return [...new Set(splitWords(normalizeText(text)).flatMap(splitCjkRuns))];
}

/** Punctuated words are tokenized both split and joined: "Spider-Man" also gives "spiderman". */
export function getNameTokens(name) {
  const foldedText = foldText(name);
  if (PLAIN_WORDS_PATTERN.test(foldedText)) {
    return foldedText.split(' ');
  }
  const compounds = CJK_PATTERN.test(foldedText) ? [foldedText] : foldedText.split(/\s+/);
  const words = [
    ...splitWords(foldedText.replaceAll("'", '')),
    ...splitWords(foldedText.replaceAll('&', ' and ')),
    ...compounds.map((compound) => splitWords(compound).join('')).filter(Boolean),
  ];
  return [...new Set(words.flatMap(splitCjkRuns))];
}
