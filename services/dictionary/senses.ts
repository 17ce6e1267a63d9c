import { type PartOfSpeech, PARTS_OF_SPEECH, type Sense } from './entry'

const SENSE = new RegExp(
  `^(${PARTS_OF_SPEECH.join('|')})(\\d?)(\\*?) ([^{}]+?)(?: \\{([^{}]+)\\})?$`,
)
/** In tenths, for a sense that is written as 0. */
const RARE_SHARE = 0.25

/** Reads `v6 流す {tear blood}；n4* 小屋`, and throws on anything else. */
export function parseSenses(column: string): Sense[] {
  let total = 0
  const senses = column.split('；').map((text): Sense => {
    const match = SENSE.exec(text)
    if (match === null) throw new Error(`Bad sense "${text}"`)
    const tenths = Number(match[2]) || RARE_SHARE
    total += tenths
    return {
      pos: match[1] as PartOfSpeech,
      gloss: match[4],
      share: tenths,
      cues: match[5]?.split(' ') ?? [],
      hasExample: match[3] !== '',
    }
  })
  for (const sense of senses) sense.share /= total
  senses[0].hasExample ||= !senses.some(({ hasExample }) => hasExample)
  return senses
}

export const joinGlosses = (senses: Sense[]) =>
  senses.map(({ gloss }) => gloss).join('；')

export const partsOfSpeechOf = (senses: Sense[]) =>
  senses.map(({ pos }) => pos).filter((pos, at, all) => all.indexOf(pos) === at)

/** The fields of an entry that follow from its written senses. */
export function describeSenses(column: string) {
  const senses = parseSenses(column)
  return {
    senses,
    gloss: joinGlosses(senses),
    pos: partsOfSpeechOf(senses).join(),
  }
}
