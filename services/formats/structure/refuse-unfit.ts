import type { Block } from '@/services/formats/draft'
import { inSteps } from '@/services/formats/in-steps'
import { MAX_WORDS } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { sizeOf } from '@/services/formats/structure/measure'
import { countWords } from '@/services/formats/text/shape'
import type { Checkpoint } from '@/services/pacing'

const SAMPLE_BLOCKS = 40
const SAMPLE_LENGTH = 120
const MIN_LATIN_SHARE = 0.15

export async function refuseTooLong(blocks: Block[], checkpoint: Checkpoint) {
  // A word and its space take two characters, so most books need no count.
  if (sizeOf(blocks) + blocks.length <= MAX_WORDS * 2) return
  let words = 0
  await inSteps(blocks, checkpoint, ({ text }) => {
    words += countWords(text)
    if (words > MAX_WORDS) throw new Refusal('too-many-words')
  })
}

/** Other languages in the Latin alphabet are caught later, by the dictionary. */
export function refuseOtherScripts(blocks: Block[]) {
  const stride = Math.ceil(blocks.length / SAMPLE_BLOCKS)
  const sample = blocks
    .filter((_, i) => i % stride === 0)
    .map(({ text }) => text.slice(0, SAMPLE_LENGTH))
    .join('')
  if (
    sample.replace(/[^A-Za-z]+/g, '').length <
    sample.length * MIN_LATIN_SHARE
  )
    throw new Refusal('no-english')
}
