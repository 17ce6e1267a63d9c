import {
  MOST_ASIDES,
  MOST_MODIFIERS,
  type Pattern,
  type Piece,
} from '@/services/expressions/pattern'
import { CONTRACTED } from '@/services/expressions/pieces'
import { LONGEST_NOUN_PHRASE } from '@/services/grammar/phrases'
import { POSSESSIVE } from '@/services/grammar/word-kinds'

import type { Lexicon } from './lexicon'
import { isVerb, parsePiece } from './parse-piece'

/** A pattern, with what indexes it. */
export type ParsedPattern = {
  pattern: Omit<Pattern, 'expression'>
  leadRanks: number[]
  /** Its reach is negative if it stands before the lead. */
  partner?: { ranks: number[]; reach: number }
  /** The higher wins where two overlap. */
  fullness: number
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

const CONTRACTED_WORDS = [...CONTRACTED.values()].flat()

/** The ranks of which one must stand in the piece's place, if it is only words. */
function ranksIn(piece: Piece, lexicon: Lexicon) {
  const { spellings = [], ranks = [] } = piece
  const isOpen =
    piece.roles ?? piece.traits ?? piece.edge ?? piece.clause ?? piece.phrase
  if (isOpen || piece.stretch || piece.isOptional || piece.isExcluded) return []
  // The matcher reads cannot as can.
  const words = spellings.includes('can') ? [...spellings, 'cannot'] : spellings
  return [...new Set([...ranks, ...words.flatMap(lexicon.ranksOf)])]
}

/** By Zipf's law. A word that may be contracted has no position, so it comes last. */
function commonness(piece: Piece, lexicon: Lexicon) {
  const ranks = ranksIn(piece, lexicon)
  if (ranks.length === 0) return Infinity
  const mayBeContracted = CONTRACTED_WORDS.some((word) =>
    piece.spellings
      ? piece.spellings.includes(word)
      : ranks.includes(lexicon.rankOf(word)),
  )
  return ranks.reduce((sum, rank) => sum + 1 / rank, mayBeContracted ? 100 : 0)
}

function mostWordsIn(piece: Piece) {
  const asides = piece.mayFollowAside ? MOST_ASIDES : 0
  if (piece.isExcluded) return 0
  if (piece.stretch) return piece.stretch === 'gap' ? Infinity : MOST_MODIFIERS
  if (piece.phrase) return LONGEST_NOUN_PHRASE
  return asides + (piece.traits === POSSESSIVE ? MOST_MODIFIERS : 1)
}

/** The rarest word with no object before it, which could not be matched backwards. */
function findLead(pieces: Piece[], lexicon: Lexicon) {
  const barrier = pieces.findIndex(
    ({ phrase, isContext, traits }, at) =>
      (phrase && !isContext) || (traits === POSSESSIVE && !isContext && at > 0),
  )
  const costs = pieces.map((piece, at) =>
    piece.isContext || (barrier >= 0 && at > barrier)
      ? Infinity
      : commonness(piece, lexicon),
  )
  // A passive is told by its verb, so a verb that takes an object leads.
  const verb = pieces.findIndex((own, at) => isVerb(own) && costs[at] < 1)
  const hasObject = pieces.some(({ phrase }, at) => phrase && at > verb)
  if (Math.min(...costs) === Infinity)
    throw new Error('A pattern needs a plain word before any OBJ')
  return verb >= 0 && hasObject ? verb : costs.indexOf(Math.min(...costs))
}

/** The other word that is likeliest to spare a try, near ones first. */
function findPartner(before: Piece[], after: Piece[], lexicon: Lexicon) {
  const candidates = [after, before].flatMap((side) => {
    let reach = 0
    return side.map((piece) => {
      reach += mostWordsIn(piece)
      const often = commonness(piece, lexicon)
      return {
        ranks: ranksIn(piece, lexicon),
        reach: side === after ? reach : -reach,
        cost: often < 100 ? reach * (often + 0.1) : Infinity,
      }
    })
  })
  return candidates
    .filter(({ cost }) => cost < Infinity)
    .sort((a, b) => a.cost - b.cost)[0]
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
    return {
      pattern: { before, lead, after, near, notNear },
      leadRanks: ranksIn(lead, lexicon),
      partner: findPartner(before, after, lexicon),
      fullness: pieces.reduce(
        (sum, own) => sum + fullnessOf(own),
        near ? 1 : 0,
      ),
    }
  })
}
