import { countWords, endsSentence } from '@/services/formats/text/shape'

const SIGNS = '\u3001-\u30ff\u3400-\u9fff\uff61-\uff9f'
const JAPANESE = new RegExp(`[${SIGNS}]`)
const RUN = new RegExp(`[${SIGNS}][${SIGNS}\\d ~…―—!?]*`, 'g')
/** A gloss after its word, as in "a ford (浅瀬)". */
const GLOSS = new RegExp(
  ` ?[(\\[【《〔][^()[\\]【《〔A-Za-z]*[${SIGNS}][^()[\\]【《〔]{0,60}?[)\\]】》〕]`,
  'g',
)
/** With fewer words and no full stop, English beside Japanese is a headword or a name. */
const MIN_CLAUSE_WORDS = 6

export const hasJapanese = (text: string) => JAPANESE.test(text)

/** The English sentences of a line that has Japanese in it, or '' if it has none. */
export function englishOf(text: string): string {
  const stretches = text
    .replace(GLOSS, '')
    .split(RUN)
    .map((stretch) => stretch.trim())
    .filter((stretch) => /[A-Za-z]/.test(stretch))
  const hasSentence = stretches.some(
    (stretch) =>
      countWords(stretch) >= MIN_CLAUSE_WORDS ||
      (/[.!?]['"’”]?$/.test(stretch) && !/\b(?:n|v|adj|adv)\.$/.test(stretch)),
  )
  // An English sentence may quote a Japanese word; a translation quotes English names.
  const isTranslated = text.includes('。')
  return hasSentence
    ? stretches
        .filter(
          (stretch) =>
            !isTranslated ||
            endsSentence(stretch) ||
            countWords(stretch) >= MIN_CLAUSE_WORDS,
        )
        .join(' ')
    : ''
}
