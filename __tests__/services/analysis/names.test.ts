import * as v from 'valibot'

import { analyseBook } from '@/services/analysis/analyse-book'
import { bookNamesSchema } from '@/services/analysis/book-names'
import { dictionary } from '@/services/dictionary/bundled'
import { uninterrupted } from '@/services/pacing'

import { analyse, tokensOf } from './support'

/** Every use in [brackets] is counted, and none in {braces}. */
const judges = (cases: string[]) =>
  it.each(cases)('%s', async (marked) => {
    const strip = (text: string) => text.replace(/[[\]{}]/g, '')
    const tokens = await tokensOf(strip(marked))
    const judged = marked.replace(/[[{](.+?)[\]}]/g, (_, word, at) => {
      const offset = strip(marked.slice(0, at)).length
      return tokens.some((token) => token.offset === offset)
        ? `[${word}]`
        : `{${word}}`
    })
    expect(judged).toBe(marked)
  })

describe('a name that spells a word', () =>
  judges([
    'Mrs. {Reed} cut a [reed]. {Reed} left, and the {Reeds} came for {REED}.',
    'The mule [bucked]. {Buck} ran, and the great {Buck} saw {Buck}’s mate, said {Buck}.',
    'A [maple] stood in a [grove] near {Maple} {Grove}. {Maple} {Grove} is far.',
    'Mr. {King} and Miss {Bishop} met a [king] and a [bishop].',
    'He hired Ellen {Dean}, said the [dean].',
    'At the {Rainbow}, in the {Rainbow} and at the {Rainbow} we saw a [rainbow].',
    'I [will] ask {Will}. [Will] you? {Will} laughed.',
  ]))

describe('a word with a capital', () =>
  judges([
    'The [Hatter] is a [hatter]. “Well, [Hatter]?” I asked the old [Hatter].',
    'The [Wicked] [Witch] is a [wicked] [witch], and two [Witches] came.',
    'On Monday [Colonel] Forster, a [colonel], said, “Yes, [Colonel].”',
    'If your [Ladyship] pleases, said her [ladyship].',
    'The [Lord] [Mayor] is a [lord] and a [mayor].',
    'We trust in [Providence], and [providence] is kind.',
    '[Reeds] grew there, and [reeds] are tall.',
    'I said [STOP], and he did [stop].',
    'He lives in Baker St. [The] house is [the] last.',
    'She said, [When] did he go, and [when] did he come?',
  ]))

describe('the names of a book', () => {
  const chapters = [
    'Reed came in. The Hatter sat. Presently Marwick spoke.',
    'Mrs. Reed gave a reed to a hatter.',
  ]

  it('judge one chapter as the whole was judged, once stored', async () => {
    const whole = await analyse(...chapters)
    const names = v.parse(
      bookNamesSchema,
      JSON.parse(JSON.stringify(whole.names)),
    )
    for (const [index, text] of chapters.entries()) {
      const part = await analyseBook([text], dictionary, uninterrupted, names)
      expect(part.lemmas.map(({ lemma }) => lemma).sort()).toEqual(
        whole.lemmas
          .filter(({ sentenceRefs }) =>
            sentenceRefs.some((value, i) => i % 3 === 0 && value === index),
          )
          .map(({ lemma }) => lemma)
          .sort(),
      )
    }
  })
})
