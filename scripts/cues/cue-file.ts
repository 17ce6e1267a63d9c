import type { PackedCues } from '@/services/dictionary/cue-table'
import { ROLES } from '@/services/dictionary/entry'
import { CUE_SLOTS, cueKey, splitCueKey } from '@/services/grammar/cues'
import { KIND_NAMES } from '@/services/grammar/word-kinds'

export const WRITTEN_CUES = 'dictionary/cues/written.txt'
export const FITTED_CUES = 'dictionary/cues/fitted.txt'

/** `before=the after=of|noun 1.2 verb -0.8`, with `spellings` listed by place. */
export function formatCue(key: number, weights: number[], spellings: string[]) {
  const { slot, first, second } = splitCueKey(key)
  const cue = CUE_SLOTS[slot].split(' ').map((name, index) => {
    const value = index === 0 ? first : second
    return `${name}=${(name === 'word' ? spellings : KIND_NAMES)[value]}`
  })
  const listed = weights.flatMap((weight, role) =>
    weight === 0 ? [] : `${ROLES[role]} ${weight.toFixed(1)}`,
  )
  return `${cue.join(' ')}|${listed.join(' ')}`
}

function indexIn(names: readonly string[], name: string) {
  const index = names.indexOf(name)
  if (index < 0) throw new Error(`Unknown in a cue: "${name}"`)
  return index
}

/** A cue's keys: one for each pair of its comma-separated values. */
function keysOf(cue: string, placeOf: (spelling: string) => number) {
  const parts = cue.split(' ').map((part) => part.split('='))
  const slot = indexIn(CUE_SLOTS, parts.map(([name]) => name).join(' '))
  const [firsts, seconds = [0]] = parts.map(([name, values]) =>
    name === 'word'
      ? values.split(',').map(placeOf).filter(Boolean)
      : values.split(',').map((value) => indexIn(KIND_NAMES, value)),
  )
  return firsts.flatMap((first) =>
    seconds.map((second) => cueKey(slot, first, second)),
  )
}

/** Adds up the lines of one cue, and leaves out those of an unlisted spelling. */
export function packCues(
  text: string,
  placeOf: (spelling: string) => number,
): PackedCues {
  const cues = new Map<number, Map<number, number>>()
  for (const line of text.split(/\r?\n/).filter(Boolean)) {
    const [cue, listed] = line.split('|')
    for (const key of keysOf(cue, placeOf)) {
      const tenths = cues.get(key) ?? new Map<number, number>()
      cues.set(key, tenths)
      for (const [, name, weight] of listed.matchAll(/(\S+) (\S+)/g)) {
        const role = indexIn(ROLES, name)
        tenths.set(role, (tenths.get(role) ?? 0) + Math.round(+weight * 10))
      }
    }
  }
  return {
    keys: [...cues.keys()],
    counts: [...cues.values()].map(({ size }) => size),
    weights: [...cues.values()].flatMap((tenths) => [...tenths].flat()),
  }
}
