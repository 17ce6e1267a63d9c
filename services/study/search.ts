import { findWords, LETTERS } from '@/services/analysis/words'
import type { Dictionary } from '@/services/dictionary/dictionary'
import { createCheckpoint } from '@/services/pacing'
import type { BookContent } from '@/services/storage/book-content'

import type { Reader } from './coverage'

const toHiragana = (text: string) =>
  text.replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - 0x60),
  )
const toKatakana = (text: string) =>
  text.replace(/[ぁ-ゖ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + 0x60),
  )

/** Glosses have Japanese brackets, which NFKC narrows. */
const withWideBrackets = (text: string) =>
  text.replace(/\(/g, '（').replace(/\)/g, '）')

/** A Japanese keyboard types full-width letters. */
const tidy = (typed: string) =>
  typed.normalize('NFKC').trim().toLowerCase().replace(/’/g, "'")

const isJapanese = (query: string) => /[\u3000-\u9fff]/.test(query)

/** The lemmas that a book would count the query as: do for didn't, rabbit and hole for rabbit-hole. */
const lemmasOf = (query: string, dictionary: Dictionary) =>
  findWords(query, dictionary).flatMap(
    ({ spelling, rank }) =>
      dictionary
        .readingsOf(spelling)
        ?.map(({ rank }) => dictionary.lemmaAt(rank)) ??
      (rank === undefined ? spelling : dictionary.lemmaAt(rank)),
  )

/** Matches English against the lemma or its forms, and Japanese against the gloss. */
export function searchWords<Item extends { lemma: string }>(
  items: Item[],
  typed: string,
  dictionary: Dictionary,
): Item[] {
  const query = tidy(typed)
  if (query === '') return items

  if (isJapanese(query)) {
    const wide = withWideBrackets(query)
    const ways = [
      ...new Set([typed.trim(), wide, toHiragana(wide), toKatakana(wide)]),
    ]
    return items.filter(({ lemma }) => {
      const gloss = dictionary.find(lemma)?.gloss ?? ''
      return ways.some((way) => gloss.includes(way))
    })
  }

  const counted = lemmasOf(query, dictionary)
  const byCloseness: Item[][] = [[], [], [], []]
  items.forEach((item) => {
    const at = item.lemma.indexOf(query)
    if (item.lemma === query) byCloseness[0].push(item)
    else if (counted.includes(item.lemma)) byCloseness[1].push(item)
    else if (at >= 0) byCloseness[at === 0 ? 2 : 3].push(item)
  })
  return byCloseness.flat()
}

async function isInText(content: BookContent, query: string) {
  const literal = query.replace(/[^a-z ]/g, (sign) =>
    sign === "'" ? "['’]" : `\\${sign}`,
  )
  const pattern = new RegExp(
    `(?:^|[^${LETTERS}])${literal}(?![${LETTERS}])`,
    'i',
  )
  const checkpoint = createCheckpoint()
  for (const { index } of content.chapters) {
    if (pattern.test((await content.readChapter(index)) ?? '')) return true
    await checkpoint(0)
  }
  return false
}

export type Miss =
  'marked-name' | 'unrecognised' | 'uncounted' | 'absent' | 'no-such-word'

/** Why a search of a book found no word to study. */
export async function explainMiss(
  content: BookContent,
  typed: string,
  { dictionary, names }: Reader,
): Promise<Miss> {
  const [closest] = searchWords(content.lemmas, typed, dictionary)
  if (closest && names.includes(closest.lemma)) return 'marked-name'
  const query = tidy(typed)
  if (isJapanese(query)) return 'absent'
  const counted = lemmasOf(query, dictionary)
  if (closest && counted.includes(closest.lemma)) return 'unrecognised'
  if (await isInText(content, query)) return 'uncounted'
  return counted.some(dictionary.rankOf) ? 'absent' : 'no-such-word'
}
