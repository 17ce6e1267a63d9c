import { read, textOf, times, titlesOf } from '../helpers'
import { epub, gives, listed, sketchOf, txt } from './books'

const QUESTIONS = '1. Who was x-man?:2. Why did he go?:3. Where is it?'
const SCENE = times(4, () => '“Come in,” said the z-man.').join(':')
const NUMBERED = times(11, (n) => `Chapter ${n}:a`).join('|')
const CHAPTERS = NUMBERED.replace(/:/g, '=')
const TITLED = [...'ABDEFGHJKMN'].map((key) => `Song ${key}:a`).join('|')
const TITLES = TITLED.replace(/:/g, '=')

describe('a heading’s word is not enough to drop', () => {
  it.each([
    [
      'a first chapter',
      listed(`Introduction:z|${TITLED}`),
      `Introduction=z|${TITLES}`,
    ],
    ['a last chapter', listed(`${TITLED}|Answers:z`), `${TITLES}|Answers=z`],
    [
      'a scene before numbered chapters',
      listed(`Preface:z:${SCENE}|${NUMBERED}`),
      `Preface=z|${CHAPTERS}`,
    ],
    [
      'the rest of the last chapter',
      txt(`Chapter 1|a|Chapter 2|b|Preface|z/2|${SCENE.replace(/:/g, '|')}`),
      'Chapter 1=a|Chapter 2=bz',
    ],
    [
      'what follows a page that the story quotes',
      txt('Chapter 1|a|Chapter 2|b|He read:|Contents|z/2'),
      'Chapter 1=a|Chapter 2=bz',
    ],
    [
      'an unlisted file after a preface',
      epub('# Preface|x|@z|@# 1|a*2|@# 2|b*2', 'Preface=1|1=3|2=4'),
      '冒頭=z|1=a|2=b',
    ],
    [
      'a doubtful title after an interlude',
      listed('1:a|Interlude:b|2:c|About Time:d'),
      '1=a|Interlude=b|2=c|About Time=d',
    ],
    [
      'a piece after the epilogue',
      listed('1:a*3|2:b*3|Epilogue:c|Later:d'),
      '1=a|2=b|Epilogue=c|Later=d',
    ],
  ])('%s', gives)
})

describe('a section of a chapter’s size is left out', () => {
  it.each([
    [
      'as a list',
      listed(
        `${TITLED}|Notes:${times(60, (n) => `${n}. The x-man is a ferryman of the north.`).join(':')}`,
      ),
      TITLES,
    ],
    [
      'as another book’s scene',
      listed(`${NUMBERED}|Read on for an excerpt from Hail:z:${SCENE}`),
      CHAPTERS,
    ],
    [
      'as an essay that quotes a little',
      listed(`Introduction:x?*4:${SCENE}|${NUMBERED}`),
      CHAPTERS,
    ],
    [
      'with a doubtful title after the epilogue',
      listed('1:a*3|2:b*3|Epilogue:c|Extracts:x?*2'),
      '1=a|2=b|Epilogue=c',
    ],
  ])('%s', gives)
})

describe('questions', () => {
  it.each(['Exercises N', 'Think about it N', 'Discussion', '練習問題'])(
    'under "%s" are no chapter',
    async (label) => {
      const file = times(
        3,
        (n) => `Chapter ${n}:a|${label.replace('N', `${n}`)}:${QUESTIONS}`,
      )
      expect(sketchOf(await read(listed(file.join('|'))))).toBe(
        'Chapter 1=a|Chapter 2=a|Chapter 3=a',
      )
    },
  )

  it.each([
    [
      'under a Japanese label leave the chapter',
      txt(`Chapter 1|a|練習問題|${QUESTIONS.replace(/:/g, '|')}|Chapter 2|b`),
      'Chapter 1=a|Chapter 2=b',
    ],
    [
      'in a short chapter do not take it',
      listed(`Rain:a|Sun:b/4:${QUESTIONS}|Fog:c`),
      'Rain=a|Sun=bx|Fog=c',
    ],
    [
      'that fill a whole chapter are story',
      listed(
        `Rain:a|Sun:${times(80, (n) => `${n}. Did he ever see the b-man by the river again?`).join(':')}|Fog:c`,
      ),
      'Rain=a|Sun=b|Fog=c',
    ],
  ])('%s', gives)
})

describe('headings', () => {
  it.each([
    '[1]|[2]|[3]',
    '[1] Rain|[2] Sun|[3] Fog',
    '[Rain]|[Sun]|[Fog]',
    'one|two|three',
    'i.|ii.|iii.',
    'the rain|^the sun|^the fog',
    '6/2|6/9|7/1',
    '2/6|9/6|10/6',
    'Day 1|Day 2|Day 30',
    'Chapter 1|Intermission|Chapter 2',
    'Chapter 1|Extra: The Cat|Chapter 2',
  ])('may be %s', async (headings) => {
    const book = await read(txt(`${headings.replace(/\|/g, '|a|')}|a`))
    expect(titlesOf(book)).toEqual(headings.replace(/\^/g, '').split('|'))
  })

  it.each([
    [
      'are not hidden by their translations',
      txt(
        times(3, (n) => `Chapter ${n}|a|Chapter ${n} 和訳|彼は帰った。`).join(
          '|',
        ),
      ),
      'Chapter 1=a|Chapter 2=a|Chapter 3=a',
    ],
    [
      'of a collection outrank the parts of one story',
      txt('Rain|a|Part I|b|Part II|c|Sun|d|Fog|e|Hail|f|Snow|g|Mist|h'),
      'Rain=a|Part I=b|Part II=c|Sun=d|Fog=e|Hail=f|Snow=g|Mist=h',
    ],
    [
      'with one line over a part are no chapter',
      listed('Spring:The z-man tells it.|Book 1|>1:a|>2:b'),
      '1=za|2=b',
    ],
  ])('%s', gives)
})

it.each([
  [
    'the stroke before a translation',
    'She left. / 彼女は去った。',
    'She left.\n',
  ],
  [
    'no story between translated lines',
    '彼の解説\n\nShe left.\n\n彼女は去った。',
    'She left.\n',
  ],
])('drops %s', async (_, lines, kept) => {
  expect(
    await textOf(
      `Chapter 1\n\nHe came.\n\n${lines}\n\nIt rained.\n\nChapter 2\n\nIt froze.`,
    ),
  ).toBe(`He came.\n${kept}It rained.\nIt froze.`)
})
