import type { Role } from '@/services/dictionary/entry'

import type { WrittenEntry } from './entries'

type Sense = { entry: WrittenEntry; role: Role }

/** The inflections that a headword may have grown out of: woods, glittering. */
const GROWS_OUT_OF: Partial<Record<Role, Role[]>> = {
  noun: ['plural'],
  adjective: ['participle', 'gerund'],
}

/** Its base's card teaches it, so a second card would only split the count. */
export const REDUNDANT = 0.002
/** Its meaning has drifted (learned, striking); the neighbours must speak for it. */
const DERIVED = 0.3

/** A gloss's words without their endings: kanji, katakana, or the first kana. */
const stemsOf = (gloss: string): string[] =>
  gloss
    .replace(/（.*?）/g, '')
    .match(/[一-龥]+|[ァ-ー]{2,}|(?<=^|[、；])[ぁ-ん]{3}/g) ?? []

const teaches = (base: WrittenEntry, { gloss }: WrittenEntry) =>
  stemsOf(gloss.split('；')[0]).some((stem) =>
    stemsOf(base.gloss).includes(stem),
  )

/** How readily a spelling is counted under this sense, among all that share it. */
export function preferenceFor({ entry, role }: Sense, all: Sense[]) {
  // A word that learners meet before its base keeps its place: tired, excited.
  const bases = all.filter(
    (base) =>
      base.entry !== entry &&
      base.entry.level <= entry.level &&
      GROWS_OUT_OF[role]?.includes(base.role),
  )
  if (bases.length === 0) return 1
  return bases.some((base) => teaches(base.entry, entry)) ? REDUNDANT : DERIVED
}
