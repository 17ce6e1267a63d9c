import { type PartOfSpeech, PARTS_OF_SPEECH, type Sense } from './entry'

const SENSE = new RegExp(
  `^(${PARTS_OF_SPEECH.join('|')})(\\d?)(\\*?) ([^{}]+?)(?: \\{([^{}]+)\\})?$`,
)
/** In tenths, for a sense that is written as 0. */
const RARE_SHARE = 0.25

/** Reads `v6 流す {tear blood}；n4* 小屋`, and throws on anything else. */
export function parseSenses(column: string): Sense[] {
  const matches = column.split('；').map((text) => {
    const match = SENSE.exec(text)
    if (match === null) throw new Error(`Bad sense "${text}"`)
    return match
  })
  const tenths = matches.map((match) => Number(match[2]) || RARE_SHARE)
  const total = tenths.reduce((sum, share) => sum + share)
  const starred = matches.findIndex((match) => match[3] !== '')
  return matches.map(([, pos, , , gloss, cues], index) => ({
    pos: pos as PartOfSpeech,
    gloss,
    share: tenths[index] / total,
    cues: cues?.split(' ') ?? [],
    hasExample: index === Math.max(starred, 0),
  }))
}

export const joinGlosses = (senses: Sense[]) =>
  senses.map(({ gloss }) => gloss).join('；')

export const partsOfSpeechOf = (senses: Sense[]) => [
  ...new Set(senses.map(({ pos }) => pos)),
]

/** The fields of an entry that follow from its written senses. */
export function describeSenses(column: string) {
  const senses = parseSenses(column)
  return {
    senses,
    gloss: joinGlosses(senses),
    pos: partsOfSpeechOf(senses).join(),
  }
}
