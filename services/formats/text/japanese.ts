import {
  countWords,
  endsSentence,
  startsLowerCase,
} from '@/services/formats/text/shape'

const SIGNS = '\u3001-\u30ff\u3400-\u9fff\uff61-\uff9f'
const JAPANESE = new RegExp(`[${SIGNS}]`)
const RUN = new RegExp(`[${SIGNS}][${SIGNS}\\d ~…―—!?]*`, 'g')
/** A gloss after its word, as in "a ford (浅瀬)". */
const GLOSS = new RegExp(
  ` ?[(\\[【《〔][^()[\\]【《〔A-Za-z]*[${SIGNS}][^()[\\]【《〔]{0,60}?[)\\]】》〕]`,
  'g',
)
/** Aozora Bunko's ruby marks where its word begins: ｜harbour《みなと》. */
const RUBY_START = /\|(?=[A-Za-z][^|《]{0,40}《)/g
/** What stands between a sentence and its translation. */
const DIVIDER = /^ ?[/|→] | [/|→(] ?$/g
const NAME_AFTER_SENTENCE = /([.!?]['"’”]?)(?: [A-Z][a-z]*){1,2}$/
const PART_OF_SPEECH = /(?:\b(?:n|v|adj|adv)\.|[:—-])$/
/** With fewer words and no full stop, English beside Japanese is a headword or a name. */
const MIN_CLAUSE_WORDS = 6

export const hasJapanese = (text: string) => JAPANESE.test(text)

/** The English sentences of a line that has Japanese in it, or '' if it has none. */
export function englishOf(text: string): string {
  // An English sentence may quote a Japanese word; a translation has English names in it.
  const isTranslated = text.includes('。')
  const unglossed = text.replace(RUBY_START, '').replace(GLOSS, '')
  if (!hasJapanese(unglossed) && countWords(unglossed) >= MIN_CLAUSE_WORDS)
    return unglossed
  const stretches = unglossed
    .split(RUN)
    .map((stretch) => stretch.replace(DIVIDER, '').trim())
    .map((stretch) =>
      isTranslated ? stretch.replace(NAME_AFTER_SENTENCE, '$1') : stretch,
    )
    .filter((stretch) => /[A-Za-z]/.test(stretch))
  const sentences = stretches.filter(isSentence)
  return (isTranslated || sentences.length === 0 ? sentences : stretches).join(
    ' ',
  )
}

const isSentence = (text: string) =>
  (countWords(text) >= MIN_CLAUSE_WORDS && !startsLowerCase(text)) ||
  (endsSentence(text) && !PART_OF_SPEECH.test(text))
