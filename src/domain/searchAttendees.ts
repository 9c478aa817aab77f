import Fuse from 'fuse.js';
import type { Attendee } from '../api/types';

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  þ: 'th',
};
const MIN_FUZZY_WORD_LENGTH = 4;
const MAX_FUZZY_RESULTS = 20;

/** Lower-cases `text`, and removes accents and punctuation. */
export function normalizeText(text: string): string {
  const plainText = text.toLowerCase().replace(/[!-/:-@[-`{-~‘’“”–—]/g, '');
  if (/^[\t -~]*$/.test(plainText)) {
    return plainText;
  }
  return plainText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[ßæœøđðłıþ]/g, letter => BASE_LETTERS[letter] ?? letter);
}

/** Rows are immutable, so a row's text is computed once. It starts with the name, for sorting. */
const searchTexts = new WeakMap<Attendee, string>();

function getSearchText(attendee: Attendee): string {
  let text = searchTexts.get(attendee);
  if (text === undefined) {
    const { firstName, lastName, company, email, phone } = attendee;
    text = normalizeText(
      `${firstName} ${lastName} ${company ?? ''}\t${email ?? ''} ${phone ?? ''}`,
    );
    searchTexts.set(attendee, text);
  }
  return text;
}

export interface SearchEntry {
  attendee: Attendee;
  /** The attendee's index in the list that was indexed. */
  rowIndex: number;
  text: string;
}

/**
 * Returns an entry for each attendee that is not deleted, sorted by name. A scan changes no name,
 * so the order of `previousIndex` is reused while it is still right.
 */
export function buildSearchIndex(
  attendees: readonly Attendee[],
  previousIndex: readonly SearchEntry[] = [],
): SearchEntry[] {
  const entries: SearchEntry[] = [];
  const isIndexed = new Array<boolean>(attendees.length).fill(false);
  for (const entry of previousIndex) {
    const attendee = attendees[entry.rowIndex];
    if (attendee === entry.attendee) {
      entries.push(entry);
      isIndexed[entry.rowIndex] = true;
    } else if (attendee?.deletedAt === null && getSearchText(attendee) === entry.text) {
      entries.push({ ...entry, attendee });
      isIndexed[entry.rowIndex] = true;
    }
  }
  const reusedCount = entries.length;
  attendees.forEach((attendee, rowIndex) => {
    if (!isIndexed[rowIndex] && attendee.deletedAt === null) {
      entries.push({ attendee, rowIndex, text: getSearchText(attendee) });
    }
  });
  return entries.length > reusedCount ? entries.sort(compareEntries) : entries;
}

/** Returns the attendees whose name, company, email or phone contains every word of `query`. */
export function searchAttendees(index: readonly SearchEntry[], query: string): Attendee[] {
  let matches = index;
  for (const word of splitQuery(query)) {
    matches = matches.filter(entry => entry.text.includes(word));
  }
  return matches.map(entry => entry.attendee);
}

/**
 * Like searchAttendees, but a word may differ slightly from a word of a name or company. It takes
 * much longer, so call it only after typing pauses and the exact search has found nobody.
 */
export function searchAttendeesWithTypos(index: readonly SearchEntry[], query: string): Attendee[] {
  let matches = index;
  for (const word of splitQuery(query)) {
    const exactMatches = matches.filter(entry => entry.text.includes(word));
    matches = exactMatches.length > 0 ? exactMatches : findSimilarEntries(matches, word);
  }
  return matches.slice(0, MAX_FUZZY_RESULTS).map(entry => entry.attendee);
}

function findSimilarEntries(entries: readonly SearchEntry[], word: string): SearchEntry[] {
  if (word.length < MIN_FUZZY_WORD_LENGTH) {
    return [];
  }
  // fuse.js compares distinct words of a similar length, which are far fewer than the attendees.
  const entriesByWord = new Map<string, SearchEntry[]>();
  for (const entry of entries) {
    for (const candidate of entry.text.slice(0, entry.text.indexOf('\t')).split(' ')) {
      if (Math.abs(candidate.length - word.length) <= 2) {
        const candidateEntries = entriesByWord.get(candidate) ?? [];
        candidateEntries.push(entry);
        entriesByWord.set(candidate, candidateEntries);
      }
    }
  }
  const fuse = new Fuse([...entriesByWord.keys()], { threshold: 0.4, ignoreLocation: true });
  const similarWords = [...listTranspositions(word), ...fuse.search(word).map(({ item }) => item)];
  return [...new Set(similarWords.flatMap(item => entriesByWord.get(item) ?? []))];
}

/** fuse.js counts two swapped letters as two errors, which is too many for a short name. */
function listTranspositions(word: string): string[] {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

function splitQuery(query: string): string[] {
  // Chinese, Japanese and Korean names are typed without a space, so each character is a word.
  const text = normalizeText(query.replace(/[\u3040-\u9fff\uac00-\ud7af]/g, ' $& '));
  // A phone number is stored in E.164, without its spaces and its national prefix 0.
  const isPhoneNumber = /^[\d\s]+$/.test(text);
  const words = isPhoneNumber ? [text.replace(/\s/g, '').replace(/^0+/, '')] : text.split(/\s+/);
  return words.filter(Boolean);
}

function compareEntries(a: SearchEntry, b: SearchEntry): number {
  return a.text < b.text ? -1 : Number(a.text > b.text);
}
