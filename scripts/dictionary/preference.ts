import type { Role } from '@/services/dictionary/entry'
import { joinGlosses } from '@/services/dictionary/senses'

import type { WrittenEntry } from './entries'

type Sense = { entry: WrittenEntry; role: Role }

/** The inflections that a headword may have grown out of: woods, glittering. */
const GROWS_OUT_OF: Partial<Record<Role, Role[]>> = {
  noun: ['plural'],
  adjective: ['participle', 'gerund'],
}

/** Its base's card teaches it, so a second card would only split the count. */
export const REDUNDANT = 0.002
/** Its gloss is near its base's and so is its level: dried, wounded. */
const AKIN = 0.04
/** Its meaning has drifted (learned, striking); the neighbours must speak for it. */
const DRIFTED = 0.3
const NEAR_LEVELS = 2

/** A gloss's words without their endings: kanji, katakana, or the first kana. */
const STEM = /[一-龥]+|[ァ-ー]{2,}|(?<=^|[、；])[ぁ-ん]{3}/g
const KANJI = /[一-龥]/g

const piecesOf = (gloss: string, piece: RegExp): string[] =>
  gloss.replace(/（.*?）/g, '').match(piece) ?? []

function preferenceOver(base: WrittenEntry, { gloss, level }: WrittenEntry) {
  const [firstSense] = gloss.split('；')
  // A singular repeats its plural's own senses only for the uses counted under it.
  const ofBase = joinGlosses(
    base.senses.filter(({ cues }) => !cues.includes('+plural')),
  )
  const shares = (piece: RegExp) =>
    piecesOf(firstSense, piece).some((own) =>
      piecesOf(ofBase, piece).includes(own),
    )
  // A word that learners meet before its base keeps its place: tired, excited.
  if (level < base.level) return 1
  if (shares(STEM)) return REDUNDANT
  return shares(KANJI) && level <= base.level + NEAR_LEVELS ? AKIN : DRIFTED
}

/** How readily a spelling is counted under this sense, among all that share it. */
export const preferenceFor = ({ entry, role }: Sense, all: Sense[]) =>
  Math.min(
    1,
    ...all
      .filter(
        (base) =>
          base.entry !== entry && GROWS_OUT_OF[role]?.includes(base.role),
      )
      .map((base) => preferenceOver(base.entry, entry)),
  )
