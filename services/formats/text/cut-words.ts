import { dictionary } from '@/services/dictionary/bundled'
import type { Block } from '@/services/formats/draft'
import { inSteps } from '@/services/formats/in-steps'
import { MARK } from '@/services/formats/text/marks'
import { countSpellings } from '@/services/formats/text/word-breaks'
import type { Checkpoint } from '@/services/pacing'

const HYPHEN = '- '
const HEAD = '([A-Za-zÀ-ÿ]{1,30})'
/** "sail- or steam-driven" has no cut word. */
const LINE_END = `${HYPHEN}(?!(?:and|or|to) )`
const CUT = `(${MARK}|${LINE_END})(?=([a-zà-ÿ]{1,30}))`
const HAS_CUT = new RegExp(CUT)
const CUT_WORD = new RegExp(HEAD + CUT, 'g')
const LAST_HALF = new RegExp(` ${HEAD}-$`)
const MAY_BE_NOTE = /^\[(?:\^?\d+[a-z]?)?\]$/

const mayHaveCut = (text: string) =>
  (text.includes(HYPHEN) ||
    text.includes('[') ||
    text.includes('{') ||
    text.includes('(p') ||
    text.includes('<')) &&
  HAS_CUT.test(text)

const isWord = (text: string) =>
  dictionary.lemmaOf(text.toLowerCase()) !== undefined

/** Decides whether a mark, or the hyphen that ended a printed line, stands inside a word or between two. */
export async function mendCutWords(blocks: Block[], checkpoint: Checkpoint) {
  const cut: number[] = []
  await inSteps(blocks, checkpoint, ({ text }, i) => {
    if (text.endsWith('-') || mayHaveCut(text)) cut.push(i)
  })
  if (cut.length === 0) return

  const cuts = cut
    .flatMap((i) => Array.from(blocks[i].text.matchAll(CUT_WORD)))
    .map(([, head, mark, tail]) => ({ mark, spellsWord: isWord(head + tail) }))
  const hyphens = cuts.filter(({ mark }) => mark === HYPHEN)
  // Some authors type a dash this way, as in "go- on".
  const hyphenates =
    hyphens.filter(({ spellsWord }) => spellsWord).length >
    Math.max(1, hyphens.length / 3)
  // Counting takes a whole pass, and only a word that the dictionary lacks needs it.
  const spelling = cuts.some(({ spellsWord }) => !spellsWord)
    ? await countSpellings(blocks, () => checkpoint(1))
    : undefined

  function mend(_: string, head: string, mark: string, tail: string) {
    const isHyphen = mark === HYPHEN
    const halves = [head, tail].filter(isWord).length
    const isOneWord = isWord(head + tail)
      ? // A note mark follows a whole word.
        halves < 2 || (isHyphen ? hyphenates : !MAY_BE_NOTE.test(mark))
      : Boolean(spelling?.count(head + tail)) || (halves === 0 && !isHyphen)
    return head + (isOneWord ? '' : isHyphen ? mark : ' ')
  }

  await inSteps(
    cut,
    () => checkpoint(1),
    (i) => {
      const block = blocks[i]
      block.text = block.text.replace(CUT_WORD, mend)
      // A word cut by the end of a paragraph moves to the next.
      const [half, head] = LAST_HALF.exec(block.text) ?? []
      const next: Block | undefined = blocks[i + 1]
      const tail = /^[a-zà-ÿ]+/.exec(next?.text ?? '')?.[0]
      if (half && tail && next.aside === block.aside && isWord(head + tail)) {
        block.text = block.text.slice(0, -half.length)
        next.text = head + next.text
      }
    },
  )
}
