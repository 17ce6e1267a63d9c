import { findWords, LETTERS } from '@/services/analysis/words'
import type { Dictionary } from '@/services/dictionary/dictionary'
import { headwordOf, isExpression } from '@/services/dictionary/entry'
import { openSentence } from '@/services/meaning/explain'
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

/** For each word typed, the lemmas that a book might count it as: do for didn't, rabbit and hole for rabbit-hole. */
const lemmasByWord = (query: string, dictionary: Dictionary) =>
  findWords(query, dictionary).map(
    ({ spelling, rank }) =>
      dictionary
        .readingsOf(spelling)
        ?.map(({ rank }) => dictionary.lemmaAt(rank)) ?? [
        rank === undefined ? spelling : dictionary.lemmaAt(rank),
      ],
  )

const CLOSEST_FIRST = [
  'same',
  'used',
  'phrase',
  'form',
  'start',
  'inside',
  'member',
] as const

type Closeness = (typeof CLOSEST_FIRST)[number]

/** How near a lemma is to an English query, if at all. An expression's hint is not searched. */
function judgeBy(query: string, dictionary: Dictionary) {
  const typed = lemmasByWord(query, dictionary)
  const counted = typed.flat()
  // As it stands in a book: "made up her mind".
  const used = openSentence(query, dictionary)
    .words()
    .map(({ expression }) => expression)

  function holdsEveryWord(headword: string) {
    const members = headword.split(' ')
    return (
      typed.length > 0 &&
      typed.every((lemmas) => lemmas.some((own) => members.includes(own)))
    )
  }

  return (lemma: string): Closeness | undefined => {
    const headword = isExpression(lemma)
      ? headwordOf(lemma).toLowerCase()
      : lemma
    if (headword === query) return 'same'
    if (used.includes(lemma)) return 'used'
    const holds = isExpression(headword) && holdsEveryWord(headword)
    if (holds && typed.length > 1) return 'phrase'
    if (counted.includes(headword)) return 'form'
    const at = headword.indexOf(query)
    if (at >= 0) return at === 0 ? 'start' : 'inside'
    return holds ? 'member' : undefined
  }
}

const glossesIn = new WeakMap<Dictionary, Map<string, string>>()

/** Kept, since each keystroke asks for every gloss and unpacking an entry is slow. */
function glossReader(dictionary: Dictionary) {
  const glosses = glossesIn.get(dictionary) ?? new Map<string, string>()
  glossesIn.set(dictionary, glosses)
  return (lemma: string) => {
    const gloss = glosses.get(lemma) ?? dictionary.find(lemma)?.gloss ?? ''
    glosses.set(lemma, gloss)
    return gloss
  }
}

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
    const glossOf = glossReader(dictionary)
    return items.filter(({ lemma }) => {
      const gloss = glossOf(lemma)
      return ways.some((way) => gloss.includes(way))
    })
  }

  const closenessOf = judgeBy(query, dictionary)
  const byCloseness = CLOSEST_FIRST.map((): Item[] => [])
  items.forEach((item) => {
    const closeness = closenessOf(item.lemma)
    if (closeness) byCloseness[CLOSEST_FIRST.indexOf(closeness)].push(item)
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
  const counted = lemmasByWord(query, dictionary).flat()
  if (closest && counted.includes(closest.lemma)) return 'unrecognised'
  if (await isInText(content, query)) return 'uncounted'
  return counted.some(dictionary.rankOf) ? 'absent' : 'no-such-word'
}
