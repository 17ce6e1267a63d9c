// What stands before the first chapter and after the last.
import { read, textOf, times } from '../helpers'
import { epub, gives, listed, txt } from './books'

const TOLD = 'Chapter 1|a!|Chapter 2|b!|Chapter 3|c!'
const TOLD_FILES = 'Chapter 1:a!|Chapter 2:b!|Chapter 3:c!'
const PLAIN_FILES = TOLD_FILES.replace(/!/g, '')
const THREE = 'Chapter 1=a|Chapter 2=b|Chapter 3=c'
const IMPRINT = 'This ebook is based on the text of the first edition.'

describe('where the story narrates', () => {
  it.each([
    ['an essay after THE END', txt(`${TOLD}|THE END|The Opera House|x`)],
    ['the same set apart', txt(`${TOLD}|^THE END|^The Opera House|x/4`)],
    [
      'an essay that names few people',
      txt(`${TOLD}|THE END|The Opera House|x|x!/12`),
    ],
    ['notes under a plain line', txt(`${TOLD}|Notes|x/2`)],
    ['other books', txt(`${TOLD}|Other books by Ann Pell|x/4`)],
    ['a note on something', listed(`${TOLD_FILES}|A Note on the Door:x`)],
    ['an essay beyond the notes', listed(`${TOLD_FILES}|Notes:y/4|Mills:x`)],
    ['a blurb before a half title', listed(`Who?:x|The Mill|${TOLD_FILES}`)],
  ])('%s is left out', (title, file) => gives(title, file, THREE))

  it.each([
    ['story after THE END', txt(`${TOLD}|THE END|z!/2`), `${THREE}z`],
    ['story after "Notes"', txt(`${TOLD}|Notes|z!/2`), `${THREE}z`],
    ['a letter', txt(`${TOLD}|A Letter from Tom|z/2`), `${THREE}z`],
    [
      'a closing view under a group’s title',
      listed(`${TOLD_FILES}|Later|Dusk:z/4`),
      `${THREE}|Dusk=z`,
    ],
    ['a closing view', listed(`${TOLD_FILES}|Dusk:z`), `${THREE}|Dusk=z`],
    [
      'a closing view after a title in a file of its own',
      epub(`## ${TOLD.replace(/\|C/g, '|@## C')}|@## Dusk|@z/4`, 'Dusk=4'),
      `${THREE}|Dusk=z`,
    ],
    [
      'an opening view before a part',
      listed(`Dawn:z|Part 1|${TOLD_FILES}`),
      `Dawn=z|${THREE}`,
    ],
  ])('%s is kept', gives)

  it('keeps a few lines between THE END and a title', async () => {
    const text = await textOf(txt(`${TOLD}|^THE END|^Later|z!/4`))
    expect(text).toContain('z-man')
    expect(text).not.toContain('THE END')
  })
})

describe('in any book', () => {
  const CAPTIONS = times(6, (n) => `“And he saw her, and she ran” ${n * 9}`)
  it.each([
    [
      'a few lines beyond the notes',
      listed(`${PLAIN_FILES}|Notes:y/12|Mills:x/6`),
    ],
    ['notes to a chapter', listed(`${PLAIN_FILES}|Notes to Chapter 2:x!/2`)],
    [
      'an epilogue that the contents name',
      listed(`Epilogue:1. The x-man came.|Illustrations|${PLAIN_FILES}`),
    ],
    [
      'a preface whose heading has a file to itself',
      epub(
        '## Preface|@x|@## Chapter 1|a|@## Chapter 2|b|@## Chapter 3|c',
        'Preface=1|Chapter 1=3|Chapter 2=4|Chapter 3=5',
      ),
    ],
    ['a dedication that narrates', listed(`Dedication:x!/12|${PLAIN_FILES}`)],
    [
      'a transcriber’s note',
      listed(`${PLAIN_FILES}|Transcriber’s Notes for edition 11:x!/6`),
    ],
    [
      'thanks',
      listed(
        `${PLAIN_FILES}|Acknowledgments:I thank my wife. I thank her x-man.`,
      ),
    ],
    [
      'wrapped captions with their pages',
      listed(`Plates:${CAPTIONS.join(' ')} “The x-man”|${PLAIN_FILES}`),
    ],
    [
      'quotations with their authors',
      listed(
        `Extracts:${times(40, () => '“He saw the x-man, and he and I ran from him.” —Ann Pell.').join(':')}|${PLAIN_FILES}`,
      ),
    ],
    [
      'a printer’s line',
      txt('Chapter 1|a|Chapter 2|b|Chapter 3|c|Printed by x-man & Co., London'),
    ],
    [
      'closing notes that repeat the headings',
      txt('Chapter 1|a|Chapter 2|b|Chapter 3|c|Endnotes|x/12|Chapter 2|y/12'),
    ],
  ])('%s is left out', (title, file) => gives(title, file, THREE))

  it.each([
    [
      'story under a dedication',
      txt(`Dedication|z!|${TOLD}`),
      `Dedication=z|${THREE}`,
    ],
    [
      'a full chapter beyond the notes',
      listed(`${PLAIN_FILES}|Notes:y/12|Mills:z`),
      `${THREE}|Mills=z`,
    ],
  ])('%s is kept', gives)

  it('leaves out contents whose numbers do not count on', async () => {
    const contents = 'Chapter 1.I.|Chapter 1.II.|THE X-MAN'
    const text = await textOf(txt(`${contents}|Chapter 1.I.|a|Chapter 1.II.|b`))
    expect(text).not.toContain('X-MAN')
  })

  it('keeps THE END where nothing shows that the story has ended', async () => {
    expect(await textOf(txt('1|a|2|b|THE END|z/6'))).toContain('THE END')
  })

  it('keeps a first chapter of one line', () =>
    gives(
      '',
      txt('Chapter 1|The z-man came.|Chapter 2|a|Chapter 3|b'),
      'Chapter 1=z|Chapter 2=a|Chapter 3=b',
    ))

  it('sets aside a closing Project Gutenberg banner', async () => {
    const banner = 'Project Gutenberg Etext of The Mill, by Ann Pell'
    const start = '*** START OF THE PROJECT GUTENBERG EBOOK THE MILL ***'
    expect(await textOf(txt(`${start}|a*2|${banner}`))).not.toContain(
      'Gutenberg',
    )
  })
})

describe('a book with no chapters', () => {
  it('loses its imprint and colophon', async () => {
    const text = await textOf(txt(`Imprint|${IMPRINT}|a*4|Colophon|x/6`))
    expect(text).toMatch(/^The a-man/)
    expect(text).not.toContain('x-man')
  })

  it('has a short imprint listed up to its first sentence', async () => {
    const { leftOut } = await read(
      txt(`Imprint|${IMPRINT}|x/6|Chapter 1|a|Chapter 2|b`),
    )
    expect(leftOut.map(({ title }) => title)).not.toContain('Imprint')
  })
})

describe('the file’s contents', () => {
  it.each([
    [
      'list a first sentence',
      listed('Rain|>The z-man came home.:a|Sun:b'),
      'Rain=za|Sun=b',
    ],
    [
      'list a caption',
      listed('Chapter 1:a|The z-man came home.:c|Chapter 2:b'),
      'Chapter 1=azc|Chapter 2=b',
    ],
    [
      'list titles that have files of their own',
      epub('## Rain|@a|@## Sun|@b|@## Fog|@c', 'Rain=1|Sun=3|Fog=5'),
      'Rain=a|Sun=b|Fog=c',
    ],
    [
      'list a title that stands under a line',
      epub(
        'Early|## Rain|a*6|@## Sun|b|@## Fog|c',
        'Rain and Wind=1|Sun=2|Fog=3',
      ),
      'Rain and Wind=a|Sun=b|Fog=c',
    ],
    [
      'list a title that is a sentence',
      listed('Rain:a|Who let the cat in?:b|Sun:c'),
      'Rain=a|Who let the cat in?=b|Sun=c',
    ],
    [
      'list only a title with an I in it',
      epub('# Mill|## I|a|## II|b|## III|c', 'Mill=1'),
      'I=a|II=b|III=c',
    ],
  ])('may %s', gives)
})

it.each([
  [
    'follows plain ones',
    txt('1|Rain|a|2|“Go, Tom!”|b|3|Sun|c'),
    '1 Rain=a|2 “Go, Tom!”=b|3 Sun=c',
  ],
  ['alone is dialogue', txt('1|“Go!”|a|2|“Stop!”|b|3|c'), '1=a|2=b|3=c'],
  [
    'is no other line',
    txt('1|Rain|a|2|Who let the cat in?|b|3|Sun|c'),
    '1 Rain=a|2=b|3 Sun=c',
  ],
])('a quoted title %s', gives)

it('reads THE LAST CHAPTER as one of the count', () =>
  gives(
    '',
    txt('THE FIRST CHAPTER|a|THE SECOND CHAPTER|b|THE LAST CHAPTER|c'),
    'THE FIRST CHAPTER=a|THE SECOND CHAPTER=b|THE LAST CHAPTER=c',
  ))

it('drops the line that stood for a picture in a converted text', async () => {
  const text = await textOf(listed('1:a:[Illustration: The x-man]|2:b'))
  expect(text).not.toContain('x-man')
})

it('lists a word box whose lines give the part of speech', async () => {
  const box = 'Key Words|walrus (n.) a large x-man'
  expect(await textOf(txt(`1|${box}|a|2|b`))).not.toContain('x-man')
})
