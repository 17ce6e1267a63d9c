import { roleBits, ROLES } from '@/services/dictionary/entry'
import { CONTRACTED } from '@/services/grammar/usage'

import { findLead } from './lead'
import type { Lexicon } from './lexicon'
import { isVerb, parsePiece, type Piece } from './parse-piece'

export type ParsedPattern = {
  /** The nearest first. */
  before: Piece[]
  lead: Piece
  after: Piece[]
  /** Ranks of which one must be near, and of which none may be. */
  near?: number[]
  notNear?: number[]
  /** The higher wins where two overlap. */
  fullness: number
  /** Of two as full, the one that lists fewer alternatives is the better fit. */
  choices: number
}

const CONTRACTION =
  /^(cannot|\w+n't|\w+'(?:ll|d|m|re|ve)|(?:it|that|what|there|here|he|she)'s)$/
const SHORTENED: Record<string, string> = {
  ca: 'can',
  wo: 'will',
  sha: 'shall',
}

function spellOut(contraction: string) {
  if (contraction === 'cannot') return 'can not'
  const [, word, ending] = /^(.+?)(n't|'\w+)$/.exec(contraction) ?? []
  return `${SHORTENED[word] ?? word} ${CONTRACTED.get(ending)?.join()}`
}

/** A contraction is two pieces, so one among choices makes a pattern of its own. */
function withoutContractions(pieces: string[]): string[][] {
  const choicesOf = (piece: string) => piece.replace(/[[\]!?]/g, '').split(',')
  const at = pieces.findIndex((piece) =>
    choicesOf(piece).some((choice) => CONTRACTION.test(choice)),
  )
  if (at < 0) return [pieces]
  const piece = pieces[at]
  if (piece.startsWith('[!'))
    throw new Error(`Write NEG or the full word in "${piece}"`)
  const choices = choicesOf(piece)
  const plain = choices.filter((choice) => !CONTRACTION.test(choice)).join()
  return [
    plain,
    ...choices.filter((one) => CONTRACTION.test(one)).map(spellOut),
  ]
    .filter(Boolean)
    .map((words) =>
      words.split(' ').map((own) => piece.replace(/[^[\]?]+/, own)),
    )
    .flatMap((own) =>
      withoutContractions([
        ...pieces.slice(0, at),
        ...own,
        ...pieces.slice(at + 1),
      ]),
    )
}

function markAsides(side: Piece[], lead: Piece, isForward: boolean) {
  let nearer = lead
  for (const piece of side) {
    const isVerbFirst = isVerb(isForward ? nearer : piece)
    if (isVerbFirst && !(isForward && piece.isExcluded))
      piece.mayFollowAside = true
    if (!piece.isExcluded && !piece.isOptional) nearer = piece
  }
  return side
}

/** So many words together leave no doubt of their parts of speech: plays no part. */
const WORDS_BEYOND_DOUBT = 3

/** The more words of its own an expression has, the less is asked of each one's role. */
function relaxRoles(pieces: Piece[]) {
  const own = pieces.filter(({ isContext }) => !isContext)
  const { length } = own.filter(
    ({ isOptional, stretch, phrase, roles }) =>
      !(isOptional ?? stretch ?? phrase ?? roles),
  )
  for (const piece of own.filter(({ ranks }) => ranks))
    if (length >= WORDS_BEYOND_DOUBT) piece.lemmaRoles = roleBits(...ROLES)
    else if (length > 1 && isVerb(piece)) piece.isVouchedFor = true
}

function fullnessOf({
  isContext,
  isOptional,
  isExcluded,
  stretch,
  phrase,
}: Piece) {
  if (isOptional || isExcluded || stretch) return 0
  return isContext || phrase ? 1 : 4
}

/** One pattern as it is written, which may come to several. */
export function parsePattern(text: string, lexicon: Lexicon): ParsedPattern[] {
  const nearWords = [...text.matchAll(/\{(.*?)\}/g)].flatMap((match) =>
    match[1].trim().split(/[ ,]+/),
  )
  const ranksOf = (words: string[]) =>
    words.length > 0 ? words.flatMap(lexicon.ranksOf) : undefined
  const near = ranksOf(nearWords.filter((word) => word[0] !== '!'))
  const notNear = ranksOf(
    nearWords.filter((word) => word[0] === '!').map((word) => word.slice(1)),
  )
  const written = text
    .replace(/\{.*?\}/g, '')
    .trim()
    .split(/ +/)

  return withoutContractions(written).map((texts) => {
    const pieces = texts.map((piece) => parsePiece(piece, lexicon))
    const at = findLead(pieces, lexicon)
    const lead = pieces[at]
    const before = markAsides(pieces.slice(0, at).reverse(), lead, false)
    const after = markAsides(pieces.slice(at + 1), lead, true)
    if ([before, after].some((side) => side.at(-1)?.stretch === 'gap'))
      throw new Error('A gap needs a piece on both sides')
    after.forEach((piece, at) => {
      if (piece.phrase && after[at + 1] && !after[at + 1].isContext)
        piece.isBeforeOwnWord = true
    })
    relaxRoles(pieces)
    return {
      before,
      lead,
      after,
      near,
      notNear,
      choices: texts
        .filter((_, at) => !pieces[at].isContext)
        .join(' ')
        .split(',').length,
      fullness: pieces.reduce(
        (sum, own) => sum + fullnessOf(own),
        near ? 1 : 0,
      ),
    }
  })
}
