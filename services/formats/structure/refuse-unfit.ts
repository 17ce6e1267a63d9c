import type { Block } from '@/services/formats/draft'
import { MAX_WORDS } from '@/services/formats/limits'
import { Refusal } from '@/services/formats/refusal'
import { inSteps } from '@/services/formats/steps'
import { sum } from '@/services/formats/structure/measure'
import { countWords } from '@/services/formats/text/shape'
import type { Checkpoint } from '@/services/pacing'

const SAMPLE_BLOCKS = 60
const SAMPLE_LENGTH = 200
/** Words that are frequent in English and rare in other Latin-script languages. */
const ENGLISH_WORD =
  /\b(?:the|and|of|to|that|it|you|he|she|his|with|for|had|not|they|this|is|we|my)\b/gi
/** Fewer words than this, as in a word list, say nothing about the language. */
const MIN_WORDS_TO_JUDGE = 150
const MIN_ENGLISH_SHARE = 0.04
const MIN_LATIN_SHARE = 0.15

export async function refuseTooLong(blocks: Block[], checkpoint: Checkpoint) {
  // A word and its space take two characters, so most books need no count.
  if (sum(blocks.map(({ text }) => text.length + 1)) <= MAX_WORDS * 2) return
  let words = 0
  await inSteps(blocks, checkpoint, ({ text }) => {
    words += countWords(text)
    if (words > MAX_WORDS) throw new Refusal('too-many-words')
  })
}

/** Judges by passages from all through the book. */
export function refuseNonEnglish(blocks: Block[]) {
  const stride = Math.ceil(blocks.length / SAMPLE_BLOCKS)
  const sample = blocks
    .filter((_, i) => i % stride === 0)
    .map(({ text }) =>
      text.slice(0, SAMPLE_LENGTH * (blocks.length < SAMPLE_BLOCKS ? 5 : 1)),
    )
    .join(' ')
  const words = sample.match(/[A-Za-z]+/g) ?? []
  if (words.join('').length < sample.length * MIN_LATIN_SHARE)
    throw new Refusal('no-english')

  const isRunningText =
    words.length >= MIN_WORDS_TO_JUDGE &&
    new Set(words).size > words.length / 4 &&
    /[,.] /.test(sample)
  const english = sample.match(ENGLISH_WORD)?.length ?? 0
  if (isRunningText && english < words.length * MIN_ENGLISH_SHARE)
    throw new Refusal('no-english')
}
