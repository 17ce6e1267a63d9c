import type { PackedCues } from '@/services/dictionary/cue-table'
import { ROLES } from '@/services/dictionary/entry'
import { CUE_SLOTS, cueKey, splitCueKey } from '@/services/grammar/cues'
import { KIND_NAMES } from '@/services/grammar/word-kinds'

export const CUE_FILE = 'dictionary/cues.txt'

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
  if (index < 0) throw new Error(`${CUE_FILE}: unknown "${name}"`)
  return index
}

/** Leaves out the cues of a spelling that the dictionary no longer has. */
export function packCues(text: string, places: Map<string, number>) {
  const packed: PackedCues = { keys: [], counts: [], weights: [] }
  for (const line of text.split(/\r?\n/).filter(Boolean)) {
    const [cue, listed] = line.split('|')
    const parts = cue.split(' ').map((part) => part.split('='))
    const slot = indexIn(CUE_SLOTS, parts.map(([name]) => name).join(' '))
    const [first, second] = parts.map(([name, value]) =>
      name === 'word' ? places.get(value) : indexIn(KIND_NAMES, value),
    )
    if (first === undefined) continue
    const pairs = [...listed.matchAll(/(\S+) (\S+)/g)]
    packed.keys.push(cueKey(slot, first, second))
    packed.counts.push(pairs.length)
    for (const [, role, weight] of pairs)
      packed.weights.push(indexIn(ROLES, role), Math.round(Number(weight) * 10))
  }
  return packed
}
