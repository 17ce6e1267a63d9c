// Where a chapter, a list or a piece of matter ends.
import { leftOutOf, read, textOf, times, titlesOf } from '../helpers'
import { epub, gives, listed, txt } from './books'

const TOLD = 'Chapter 1|a!|Chapter 2|b!|Chapter 3|c!'
const CHAPTERS = 'Chapter 1=a|Chapter 2=b|Chapter 3=c'
const TITLED = 'Rain:a!*3|Sun:b!*3|Fog:c!*3|Hail:d!*3'
const TITLES = 'Rain=a|Sun=b|Fog=c|Hail=d'
const OPENING =
  'The z-man is the hero of our tale. The story would be the same in any town where Erasmus wrote.'

describe('story is kept', () => {
  it.each([
    [
      'after THE END, though it names nobody',
      txt(`${TOLD}|THE END|z/2`),
      `${CHAPTERS}z`,
    ],
    [
      'on an untitled opening page that calls itself a tale',
      txt(`The Mill|by Ann Pell|${OPENING}|${TOLD}`),
      CHAPTERS.replace('=a', '=za'),
    ],
    [
      'under the heading that follows a word list’s',
      epub(
        '# Chapter 1|a|## Vocabulary|## Story|1. Buy the z-man milk.|# Chapter 2|b',
      ),
      'Chapter 1=az|Chapter 2=b',
    ],
    [
      'in a first chapter that talks of books',
      listed(`Introduction:x?|Dawn:z?|${TITLED}`),
      `Dawn=z|${TITLES}`,
    ],
    [
      'in a numbered chapter between matter',
      listed('Introduction:x?|1:z?|Notes:y/12|2:a*2|3:b*2'),
      '1=z|2=a|3=b',
    ],
    [
      'in a prologue between matter',
      listed(`Introduction:x?|Prologue:z?|Notes:y/12|${TITLED}`),
      `Prologue=z|${TITLES}`,
    ],
    [
      'in a plain chapter between matter',
      listed(`${TITLED.replace(/!/g, '')}|Notes:x?/4|Dusk:z|Index:y/12`),
      `${TITLES}|Dusk=z`,
    ],
    [
      'in a last chapter that talks of books, after one called "Answers"',
      listed(`${TITLED}|Answers:y!|Dusk:z?`),
      `${TITLES}|Answers=y|Dusk=z`,
    ],
  ])('%s', gives)

  it('apart from a sub-heading in sentence case', async () => {
    const book = txt('Chapter 1|He came.|#### The old mill|She left.')
    expect(await textOf(book)).toBe('He came.\nThe old mill\nShe left.')
  })
})

describe('matter is no chapter', () => {
  it.each([
    [
      'an introduction before a dedication',
      listed(`Introduction:x*2|Dedication:For Tom.|${TITLED}`),
    ],
    [
      'an introduction’s sections in flat contents',
      listed(
        `Introduction:x?/2|Early Years:y?*2|Dedication:For Tom.|${TITLED}`,
      ),
    ],
    [
      'a guide’s sections that close the book',
      listed(`${TITLED}|Reading-Group Guide:x?/2|Enhance Your Club:y?*2`),
    ],
  ])('%s', (title, file) => gives(title, file, TITLES))

  it.each([
    [
      'an untitled page that is all about the tale',
      txt(`${OPENING} ${OPENING}|${TOLD}`),
    ],
    ['talk of books after THE END', txt(`${TOLD}|^THE END|x?/2`)],
    [
      'lettered notes after THE END',
      txt(`${TOLD}|THE END|[A: The x-man was misprinted here.]`),
    ],
    ['an untitled page with much talk of books', txt(`x?/6|x/2|${TOLD}`)],
    [
      'a titled page with a little',
      listed(`Our Town:${OPENING}|${TOLD.replace(/\|(.!)/g, ':$1')}`),
    ],
    [
      'extracts with a note in their heading',
      txt(`EXTRACTS. (Supplied by a Librarian).|x/2|${TOLD}`),
    ],
  ])('%s', (title, file) => gives(title, file, CHAPTERS))

  it('a line in parentheses', async () => {
    const titled = '^^Chapter 1|a|^^Chapter 2|b|^^(Kept in Shorthand)|c'
    expect(titlesOf(await read(txt(titled)))).toHaveLength(2)
  })

  it('the summary of a chapter that the contents word differently', () =>
    gives(
      '',
      txt(
        '1. Rain|x/12|2. Sun|x/12|3. The Fog|x/12|1. Rain|a*2|2. Sun|b*2|3. Fog|c*2',
      ),
      '1. Rain=a|2. Sun=b|3. Fog=c',
    ))

  it('contents wrapped several entries to a line', async () => {
    const contents =
      'CHAPTER I CHAPTER II|CHAPTER V|CHAPTER XXVI CHAPTER XXVII CHAPTER XXVIII CHAPTER XXIX CHAPTER XXX'
    const book = await read(txt(`Contents|${contents}|PRELUDE|z|${TOLD}`))
    expect(titlesOf(book)).toEqual([
      'PRELUDE',
      ...times(3, (n) => `Chapter ${n}`),
    ])
    expect(leftOutOf(book)).not.toContain('PRELUDE')
  })
})

describe('sections under a title', () => {
  it.each([
    [
      'are one chapter with its text in one file',
      epub('# Rain|a|## Noon|b|@# Sun|c|## Dusk|d'),
      'Rain=ab|Sun=cd',
    ],
    [
      'are chapters in files of their own',
      epub('# Rain|a|@## Noon|b|@# Sun|c|@## Dusk|d'),
      'Rain=a|Noon=b|Sun=c|Dusk=d',
    ],
    [
      'are chapters if it has no text',
      epub('# Rain|## Noon|a|## Eve|b|@# Sun|## Dusk|c|## Night|d'),
      'Noon=a|Eve=b|Dusk=c|Night=d',
    ],
    [
      'are chapters if it alone has a text',
      epub('# Rain|a|## Noon|b|@# Sun|## Dusk|c|## Night|d'),
      'Rain=a|Noon=b|Dusk=c|Night=d',
    ],
    [
      'are chapters in a book of one file',
      txt('# Rain|a|## Noon|b|# Sun|c|## Dusk|d'),
      'Rain=a|Noon=b|Sun=c|Dusk=d',
    ],
    [
      'are chapters if it is the book’s',
      listed('The Mill|>Rain:a|>Hail:b|Sun:c|Fog:d'),
      'Rain=a|Hail=b|Sun=c|Fog=d',
    ],
  ])('%s', gives)
})

describe('a title after its page number', () => {
  const CONTENTS = 'Rain at Dawn     7|The Sun     15|Fog     29|Hail     40'
  const body = (...titles: string[]) =>
    titles.map((title, i) => `${title}|${'abcd'[i]}`).join('|')

  it('heads a chapter that the contents list, give or take a word or a page', () =>
    gives(
      '',
      txt(
        `${CONTENTS}|${body('7    Rain by Dawn', '15    The Sun', '28    Fog', '40    Hail')}`,
      ),
      'Rain by Dawn=a|The Sun=b|Fog=c|Hail=d',
    ))

  it('is left as it is where few agree with the contents', async () => {
    const book = await read(txt(`${CONTENTS}|a|15    The Sun|b|29    Fog|c`))
    expect(titlesOf(book)).not.toContain('Fog')
  })
})
