import {
  HYPHEN,
  QUOTE,
  SPACE,
  STOP,
  type WordStream,
} from '@/services/analysis/word-stream'

import { closingKindAt, kindAt } from './usage'
import {
  ASIDE,
  HYPHEN_KIND,
  PASSED_OVER,
  PAUSE_KIND,
  QUOTE_KIND,
  STOP_KIND,
  TRAITS,
} from './word-kinds'

/**
 * A cue names two things about a word's place, such as the kinds before and
 * after it. dictionary/cues says how far each speaks for each role.
 */
export const CUE_SLOTS = [
  'word',
  'word before',
  'word after',
  'before',
  'after',
  'own before',
  'own after',
  'before after',
  // The rest look farther, and are read only if those above leave a doubt.
  'before2 before',
  'after after2',
  'own before2',
  'own after2',
  'own governor',
  'governor before',
  'governor after',
  'before3 before2',
  'own opener',
] as const
export const NEAR_CUES = 8

/** More than there are kinds, and slots. */
const KINDS = 512
const SLOTS = 32
const FIRST = KINDS * SLOTS

/** The first may also be a spelling's place. */
export const cueKey = (slot: number, first: number, second: number) =>
  first * FIRST + second * SLOTS + slot

export const splitCueKey = (key: number) => ({
  slot: key % SLOTS,
  first: Math.floor(key / FIRST),
  second: Math.floor(key / SLOTS) % KINDS,
})

/** How many words and marks back a governor is looked for. */
const REACH = 8

const kindOfGap = (gap: number) =>
  gap >= STOP
    ? STOP_KIND
    : gap >= QUOTE
      ? QUOTE_KIND
      : gap === HYPHEN
        ? HYPHEN_KIND
        : PAUSE_KIND

/** Writes the keys of the cues next to a word. */
export function findNearCues(
  stream: WordStream,
  position: number,
  keys: number[],
) {
  const { gaps } = stream
  const { place, kind, closingKind } = stream.forms[stream.formIds[position]]
  const before =
    gaps[position] === SPACE
      ? closingKindAt(stream, position - 1)
      : kindOfGap(gaps[position])
  // A word's own contraction is what follows it.
  const after =
    closingKind !== kind
      ? closingKind
      : gaps[position + 1] === SPACE
        ? kindAt(stream, position + 1)
        : kindOfGap(gaps[position + 1])
  // `cueKey` written out, since on Hermes the calls would cost more than the rest.
  const word = place * FIRST
  const own = kind * FIRST
  const first = before * FIRST
  keys[0] = word
  keys[1] = word + before * SLOTS + 1
  keys[2] = word + after * SLOTS + 2
  keys[3] = first + 3
  keys[4] = after * FIRST + 4
  keys[5] = own + before * SLOTS + 5
  keys[6] = own + after * SLOTS + 6
  keys[7] = first + after * SLOTS + 7
}

/** Those of the words and marks before a word, the nearest first. Reused. */
const kindsBefore: number[] = []

/**
 * Fills `kindsBefore` to one past the governor, and returns its index. That is
 * the article or verb on which the words since depend.
 */
function findGovernor(stream: WordStream, position: number) {
  const { gaps } = stream
  const kinds = kindsBefore
  let length = 0
  let governor = 1
  for (let at = position; length < REACH && length <= governor + 1; at--) {
    const gap = gaps[at]
    if (gap !== SPACE) kinds[length++] = kindOfGap(gap)
    if (gap >= STOP) break
    kinds[length++] = closingKindAt(stream, at - 1)
    while (governor < length && TRAITS[kinds[governor]] & PASSED_OVER)
      governor++
  }
  kinds[length] = kinds[length + 1] = STOP_KIND
  return governor
}

function secondKindAfter(stream: WordStream, position: number) {
  const gap = stream.gaps[position + 1]
  if (gap >= STOP) return STOP_KIND
  if (gap !== SPACE) return kindAt(stream, position + 1)
  const next = stream.gaps[position + 2]
  return next === SPACE ? kindAt(stream, position + 2) : kindOfGap(next)
}

/** Adds the keys of the farther cues to those of the near ones. */
export function findFarCues(
  stream: WordStream,
  position: number,
  keys: number[],
) {
  const own = stream.forms[stream.formIds[position]].kind
  const after = (keys[4] - 4) / FIRST
  const after2 = secondKindAfter(stream, position)
  const governorAt = findGovernor(stream, position)
  const kinds = kindsBefore
  const before = kinds[0]
  const governor = kinds[governorAt]
  const opener = kinds[governorAt + 1]
  // Adverbs are read past, as in had never quite left.
  let at = 1
  if (TRAITS[before] & ASIDE) while (TRAITS[kinds[at]] & ASIDE) at++
  const before2 = kinds[at]
  const before3 = kinds[at + 1]

  keys[8] = cueKey(8, before2, before)
  keys[9] = cueKey(9, after, after2)
  keys[10] = cueKey(10, own, before2)
  keys[11] = cueKey(11, own, after2)
  keys[12] = cueKey(12, own, governor)
  keys[13] = cueKey(13, governor, before)
  keys[14] = cueKey(14, governor, after)
  keys[15] = cueKey(15, before3, before2)
  keys[16] = cueKey(16, own, opener)
}
