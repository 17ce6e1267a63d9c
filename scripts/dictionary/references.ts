import { readFileSync } from 'node:fs'
import { gunzipSync } from 'node:zlib'

import type { WrittenEntry } from './entries'

/** The stems of the Japanese words that a reference gives for each English word. */
type Reference = ReadonlyMap<string, ReadonlySet<string>>

type Pair = [english: string, japanese: string]

/** A longer definition describes its word and does not translate it. */
const MAX_DEFINITION_WORDS = 3

/** The references seldom list derivations, so calmly is also looked up as calm. */
const BASES: [RegExp, string][] = [
  [/i(ly|ness|ed)$/, 'y'],
  [/(ly|ness|ed|ing|edly|ingly)$/, ''],
  [/(ed|ing|edly|ingly)$/, 'e'],
  [/(.)\1(ed|ing)$/, '$1'],
  [/ically$/, 'ic'],
  [/bly$/, 'ble'],
]

/** Drops what inflects, so that 静かな, 静かに and 静かさ compare equal. */
function stemOf(word: string) {
  const withoutKana = word.replace(/的?[ぁ-ん]*$/, '')
  return (
    withoutKana ||
    word.replace(/(?<=..)(と?(する|した|して)|[いくさとなにの])$/, '')
  )
}

function toReference(pairs: Pair[]): Reference {
  const stems = new Map<string, Set<string>>()
  for (const [english, japanese] of pairs)
    stems.set(
      english,
      (stems.get(english) ?? new Set<string>()).add(stemOf(japanese)),
    )
  return stems
}

/** EDICT runs from Japanese to English: `慈善 [じぜん] /(n) charity/philanthropy/`. */
export function parseEdict(text: string) {
  const pairsIn = (line: string) => {
    const [head, ...definitions] = line.split('/')
    const spellings = head.match(/[^\s[\]]+/g) ?? []
    return definitions
      .map((definition) =>
        definition.toLowerCase().replace(/\(.*?\)|\bto (be )?/g, ''),
      )
      .map((definition) => definition.match(/[a-z'-]+/g) ?? [])
      .filter((words) => words.length <= MAX_DEFINITION_WORDS)
      .flatMap((words) => [...words, words.join('')])
      .flatMap((word) =>
        spellings.map((spelling): Pair => [solid(word), spelling]),
      )
  }
  return toReference(text.split('\n').flatMap(pairsIn))
}

/** A FreeDict article is `word /sound/ <n>`, then translations and English notes. */
export function parseFreeDict(text: string) {
  const pairs: Pair[] = []
  let headword = ''
  for (const line of text.split('\n')) {
    const heading = /^(.+?) (\/.+\/( <\w+>)?|<\w+>)$/.exec(line)
    if (heading) headword = solid(heading[1])
    else
      for (const word of line.match(/[ぁ-んァ-ヶー一-龥々]+/g) ?? [])
        pairs.push([headword, word])
  }
  return toReference(pairs)
}

/** One key for dining room, dining-room and diningroom. */
const solid = (english: string) => english.toLowerCase().replace(/[ -]/g, '')

export const readEdict = (path: string) =>
  parseEdict(new TextDecoder('euc-jp').decode(readFileSync(path)))

/** A dictzip file is also a gzip file. */
export const readFreeDict = (path: string) =>
  parseFreeDict(gunzipSync(readFileSync(path)).toString())

/** A phrase may hold their word, unless that is short enough to occur by chance. */
const matches = (ours: string, theirs: string) =>
  ours === theirs || (/[一-龥].|.{3}/.test(theirs) && ours.includes(theirs))

/** Whether the reference gives the headword any of the words in its gloss. */
export function agrees(entry: WrittenEntry, reference: Reference) {
  const english = [
    entry.lemma,
    ...entry.spellings,
    ...BASES.map(([suffix, ending]) => entry.lemma.replace(suffix, ending)),
  ]
  const stems = entry.gloss
    .replace(/（.*?）|[〜…][をにのとがで]?/g, '')
    .split(/[、；]/)
    .map(stemOf)
  return english
    .flatMap((word) => [...(reference.get(solid(word)) ?? [])])
    .some((theirs) => stems.some((ours) => matches(ours, theirs)))
}
