import type { PartOfSpeech, Sense } from '@/services/dictionary/entry'

import type { Use } from './constructions'
import { weighCues } from './weigh-cues'

/** The chance from which a sentence is labelled with its sense. */
const SURE_FROM = 0.8
/** The senses of a less likely part of speech cannot lead, so their cues are not read. */
const LEAST_CHANCE = 0.05

/**
 * The likeliest sense. The grammar gives the chance of each part of speech, and
 * shares and cues divide that among its senses.
 */
export function chooseSense(
  senses: Sense[],
  { stream, first, last, objectAfter }: Omit<Use, 'pos'>,
  chanceOf: (pos: PartOfSpeech) => number,
) {
  if (senses.length === 1) return { sense: senses[0], sure: true }
  const hasRival = (sense: Sense) =>
    senses.some((other) => other !== sense && other.pos === sense.pos)
  const odds = senses.map((sense) =>
    hasRival(sense) && chanceOf(sense.pos) > LEAST_CHANCE
      ? sense.share *
        Math.exp(
          weighCues(
            { stream, first, last, objectAfter, pos: sense.pos },
            sense.cues,
          ),
        )
      : sense.share,
  )
  const oddsOf = (pos: PartOfSpeech) =>
    odds.reduce((sum, own, i) => (senses[i].pos === pos ? sum + own : sum), 0)
  const chances = senses.map(
    ({ pos }, index) => (chanceOf(pos) * odds[index]) / oddsOf(pos),
  )
  const best = Math.max(...chances)
  const total = chances.reduce((sum, chance) => sum + chance)
  return {
    sense: senses[chances.indexOf(best)],
    sure: best > 0 && best >= total * SURE_FROM,
  }
}
