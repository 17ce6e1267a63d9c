import { LONGEST_GAP, MOST_MODIFIERS } from '@/services/expressions/tree'
import { LONGEST_NOUN_PHRASE } from '@/services/grammar/phrases'
import { POSSESSIVE, REFLEXIVE } from '@/services/grammar/word-kinds'

import type { Lexicon } from './lexicon'
import type { ParsedPattern } from './parse-pattern'
import type { Heads, Piece } from './parse-piece'
import {
  contractionsOf,
  isOnlyWords,
  shareOfWords,
  wordsOf,
} from './piece-words'

/** Lemmas of which one must be within so many words. */
type Far = { words: number[]; reach: number }

export type PathStep = {
  piece: Piece
  isForward: boolean
  /** What must not stand in its place. */
  unless: Piece[]
  far?: Far
}

/** One way through a pattern, with nothing optional left in it. */
export type Path = {
  steps: PathStep[]
  passiveOf?: Heads
  unlessAfter: Piece[]
  unlessBefore: Piece[]
}

/** A side with and without each piece that may be absent, the preferred first. */
function withoutOptions([piece, ...farther]: Piece[]): Piece[][] {
  if (!piece) return [[]]
  const without = withoutOptions(farther)
  const along = without.map((rest) => [piece, ...rest])
  if (piece.stretch === 'modifiers') return [...without, ...along]
  return piece.isOptional && !piece.isExcluded ? [...along, ...without] : along
}

const LONGEST_INNER_OBJECT = 6

function mostWordsIn({ stretch, phrase, traits, isBeforeOwnWord }: Piece) {
  if (stretch) return MOST_MODIFIERS
  if (isBeforeOwnWord) return LONGEST_INNER_OBJECT
  if (phrase) return LONGEST_NOUN_PHRASE
  return traits === POSSESSIVE ? MOST_MODIFIERS : 1
}

/** Whether only the lemmas that it lists can stand there, each as a word of its own. */
const isListed = (piece: Piece | undefined, lexicon: Lexicon) =>
  piece !== undefined &&
  isOnlyWords(piece) &&
  contractionsOf(piece, lexicon).length === 0

/** A piece of many words is slow to read, so the rarest word that its side needs is looked for first. */
function farWordsOf(side: Piece[], isForward: boolean, lexicon: Lexicon) {
  const [{ stretch, phrase, traits }] = side
  if (stretch === 'gap')
    return isListed(side[1], lexicon)
      ? { words: wordsOf(side[1], lexicon), reach: LONGEST_GAP }
      : undefined
  const isLong =
    stretch === 'modifiers' || (isForward && (phrase ?? traits === POSSESSIVE))
  if (!isLong) return undefined
  const choices: Far[] = []
  let reach = 0
  for (const piece of side) {
    if (piece.stretch === 'gap' || piece.edge || (piece.phrase && !isForward))
      break
    reach += mostWordsIn(piece)
    const { phrase: heads, ...rest } = piece
    const areHeadsListed = !heads || (heads.ranks && !heads.classes)
    if (areHeadsListed && isListed(rest, lexicon))
      choices.push({
        words: [...wordsOf(piece, lexicon), ...(heads?.ranks ?? [])],
        reach,
      })
  }
  return choices.sort((a, b) => shareOfFar(a) - shareOfFar(b)).at(0)
}

const shareOfFar = ({ words, reach }: Far) => reach * shareOfWords(words)

/** An exclusion takes no place, so it goes with the next step, or with the ending. */
function toSteps(side: Piece[], isForward: boolean, lexicon: Lexicon) {
  const steps: PathStep[] = []
  let unless: Piece[] = []
  side.forEach((piece, at) => {
    if (piece.isExcluded) return unless.push(piece)
    const rest = side.slice(at).filter((own) => !own.isExcluded)
    const far = farWordsOf(rest, isForward, lexicon)
    steps.push({ piece, isForward, unless, far })
    unless = []
  })
  return { steps, unless }
}

/** Rough shares of the places in a text that a piece lets through. */
const SHARE_OF_CLASS = 0.15
const SHARE_OF_REFLEXIVES = 0.005

/** How often a side's next step leads on. What is slow to ask counts as often. */
function costOf([step]: PathStep[], lexicon: Lexicon): number {
  if (!step) return Infinity
  const { piece, far } = step
  if (far && piece.stretch !== 'gap') return shareOfFar(far)
  if (piece.phrase || piece.stretch) return 1
  const ofClass =
    piece.traits === REFLEXIVE ? SHARE_OF_REFLEXIVES : SHARE_OF_CLASS
  return (
    shareOfWords(wordsOf(piece, lexicon)) + (isOnlyWords(piece) ? 0 : ofClass)
  )
}

/** The two sides' steps in the order that fails soonest. */
function interleave(after: PathStep[], before: PathStep[], lexicon: Lexicon) {
  const steps: PathStep[] = []
  while (after.length + before.length > 0) {
    const isForward = costOf(after, lexicon) <= costOf(before, lexicon)
    steps.push(...(isForward ? after : before).splice(0, 1))
  }
  return steps
}

export function pathsOf({ before, after }: ParsedPattern, lexicon: Lexicon) {
  // A passive verb has had its first object already.
  const object = after.find(({ phrase, isExcluded }) => phrase && !isExcluded)
  const passives =
    object && !object.isOptional ? [after.filter((own) => own !== object)] : []
  return [after, ...passives].flatMap((side) =>
    withoutOptions(side).flatMap((forward) =>
      withoutOptions(before).map((backward): Path => {
        const ahead = toSteps(forward, true, lexicon)
        const behind = toSteps(backward, false, lexicon)
        return {
          steps: interleave(ahead.steps, behind.steps, lexicon),
          passiveOf: side === after ? undefined : object?.phrase,
          unlessAfter: ahead.unless,
          unlessBefore: behind.unless,
        }
      }),
    ),
  )
}
