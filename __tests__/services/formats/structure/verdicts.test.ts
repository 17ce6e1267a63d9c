import { leftOutOf, read, textOf, textsOf, times } from '../helpers'
import { epub, gives, listed, txt } from './books'

const QUESTIONS = '1. Who was x-man?|2. Why did he go?|3. Where is it?'
const JAPANESE = '渡し守は雨が降り出す前に、濡れた箱を北の門のそばへ運んだ。'
const ESSAY = times(
  30,
  () =>
    'The x-man published this novel in 1880, and its readers have loved it ever since.',
).join(':')
const NUMBERED = 'Chapter 1:a|Chapter 2:b|Chapter 3:c'
const CHAPTERS = 'Chapter 1=a|Chapter 2=b|Chapter 3=c'
const TITLED = 'Rain:a|Sun:b|Fog:c'
const TITLES = 'Rain=a|Sun=b|Fog=c'
const TEXT = '^Chapter 1|a|^Chapter 2|b|^Chapter 3|c'

it.each([
  ['written in Japanese', false, listed(`${NUMBERED}|Extra:${JAPANESE}`)],
  ['holds most of the book', true, listed(`${TITLED}|Preface:z?*4`)],
  [
    'belongs to the matter above',
    false,
    listed(`${TITLED}|Appendix A:x/6|>Extra:z/2`),
  ],
  [
    'headed as notes, answers or the like',
    false,
    listed(`${NUMBERED}|Endnotes:z!`),
  ],
  ['a list of questions', false, listed(`${NUMBERED}|Think:1. Who?:2. Why?`)],
  ['headed as a chapter', true, listed(`${NUMBERED}|Epilogue:He left.`)],
  ['headed as a chapter', true, listed(`${NUMBERED}|Chapter 4:He left.`)],
  ['like the chapters', true, listed(`${TITLED}|Hail:z?`)],
  ['narrates', true, listed(`${NUMBERED}|Afterword:z!`)],
  [
    'headed or marked as matter',
    false,
    epub(
      '# Rain|a|@# Sun|b|@<section epub:type="backmatter">|# Extra|z|</section>',
    ),
  ],
  [
    'headed as matter, and unlike the chapters',
    false,
    listed(`${NUMBERED}|Afterword:z`),
  ],
  [
    'lies outside the chapters, and reads as matter',
    false,
    listed(`${NUMBERED}|Extra:z?`),
  ],
  ['nothing speaks against it', true, listed(`${NUMBERED}|Extra:z`)],
  ['all that there is', true, txt('Preface|z')],
])('says that a last section is "%s"', async (reason, isStory, file) => {
  const { layout } = await read(file)
  expect(layout.verdicts.at(-1)).toEqual({ isStory, reason })
})

describe('story is kept:', () => {
  it.each([
    [
      'the story after an introduction’s signature',
      txt(`Introduction|x|Ann Pell.|March 31st, 1922.|z|${TEXT}`),
      `冒頭=z|${CHAPTERS}`,
    ],
    [
      'a part under an empty preface',
      listed('Preface|Part 1|1:a/2|2:b/2|Part 2|1:c*4|2:d*4'),
      'Part 1 / 1=a|Part 1 / 2=b|Part 2 / 1=c|Part 2 / 2=d',
    ],
    [
      'a short chapter with an unlisted note',
      epub(
        '# Rain|a|@# Sun|b/6|@Footnotes|x/12|@# Fog|c',
        'Rain=1|Sun=2|Fog=4',
      ),
      'Rain=a|Sun=b|Fog=c',
    ],
    [
      'a titled piece after a note, outside the last chapter',
      txt(`${TEXT}|^Afterword|x/6|^Later|d/2`),
      `${CHAPTERS}|Later=d`,
    ],
    [
      'story that mentions Project Gutenberg’s end',
      txt(
        `Chapter 1|He read.|End of Project Gutenberg|${times(420, () => 'It rained.').join('|')}|a|Chapter 2|b`,
      ),
      'Chapter 1=a|Chapter 2=b',
    ],
    [
      'chapters whose titles only begin like matter',
      listed('Preface to a Murder:a|Dedication:b|Vocabulary of Love:c'),
      'Preface to a Murder=a|Dedication=b|Vocabulary of Love=c',
    ],
    [
      'a long piece, though short beside the chapters',
      listed(`Chapter 1:a*9|Chapter 2:b*9|Chapter 3:c*9|About Time:y*4`),
      'Chapter 1=a|Chapter 2=b|Chapter 3=c|About Time=y',
    ],
    [
      'a long last chapter with an address in it',
      listed(`${TITLED}|Hail:d:It was at www.example.com.`),
      `${TITLES}|Hail=d`,
    ],
    [
      'a short first piece where few are numbered',
      listed('Hail:z/4|Rain:a|Sun:b|1:c/2|2:d/2'),
      'Hail=z|Rain=a|Sun=b|1=c|2=d',
    ],
    [
      'a piece between the prologue and an epigraph',
      listed(
        `Prologue:y/4|Hail:z/2|Epigraph:x/12|${times(3, (n) => `Chapter ${n}:a*2`).join('|')}`,
      ),
      'Prologue=y|Hail=z|Chapter 1=a|Chapter 2=a|Chapter 3=a',
    ],
    [
      'a piece before a page in an early chapter',
      listed(`1:y/4|Hail:z/4|Epigraph:x/12|2:a*3|3:b*3`),
      '1=y|Hail=z|2=a|3=b',
    ],
    [
      'a piece after a chapter called "The End"',
      listed('1:a*2|2:b*2|The End:c*2|Later:d'),
      '1=a|2=b|The End=c|Later=d',
    ],
    [
      'a piece after an introduction',
      listed('Hail:z/2|Introduction:x/12|1:a*2|2:b*2'),
      'Hail=z|1=a|2=b',
    ],
    [
      'a short first part under its title',
      listed('The River|I:a/2|II:b/2|The Sea|I:c*3|II:d*3'),
      'The River / I=a|The River / II=b|The Sea / I=c|The Sea / II=d',
    ],
    [
      'a count that goes on under empty notes',
      listed('1:a*3|Footnotes|2:b/2|1:c*3'),
      '1=a|2=b|1=c',
    ],
    [
      'an unlisted file at the end',
      epub('# Rain|a|@# Sun|b|@c/6', 'Rain=1|Sun=2'),
      'Rain=a|Sun=bc',
    ],
    [
      'a long one with an address in it',
      epub('# Rain|a*2|@# Sun|b|@c|It was at www.example.com.', 'Rain=1|Sun=2'),
      'Rain=a|Sun=bc',
    ],
    [
      'a file after an unlisted title page',
      epub('x?/12|@z|@# Rain|a|@# Sun|b', 'Rain=3|Sun=4'),
      '冒頭=z|Rain=a|Sun=b',
    ],
    [
      'story at the title that the file states',
      epub('Preface|x|The Mill|z|@# 1|a*2|@# 2|b*2', 'Preface=1|1=2|2=3'),
      'The Mill=z|1=a|2=b',
    ],
    [
      'a text whose only other section is empty',
      listed('Rain|Copyright:a/12'),
      'part=a',
    ],
    ['a few lines between chapters', listed('Rain:a|Sun:b/12|Fog:c'), TITLES],
    [
      'a short piece with its translation',
      listed(`${NUMBERED}|Later:z/12:${JAPANESE}`),
      `${CHAPTERS}|Later=z`,
    ],
    [
      'a short piece with a long footnote',
      epub(
        `# 1|a|@# 2|b|@# Later|z/12|<aside epub:type="footnote">${'It is so. '.repeat(200)}</aside>`,
        '1=1|2=2|Later=3',
      ),
      '1=a|2=b|Later=z',
    ],

    [
      'a short chapter of dialogue set with dashes',
      listed('1:a|2:- Who is the b-man?:- Nobody knows.|3:c'),
      '1=a|2=b|3=c',
    ],
    [
      'a chapter with far more Japanese about it',
      txt(`Chapter 1|a/12|${JAPANESE.repeat(40)}|Chapter 2|b`),
      'Chapter 1=a|Chapter 2=b',
    ],
    ...['Acknowledgments', 'About the Author', 'はじめに'].map((title) => [
      `story that runs on from "${title}"`,
      txt(`${title}|z!|${TEXT}`),
      `${title}=z|${CHAPTERS}`,
    ]),

    [
      'an epilogue that is one long list',
      listed(
        `${NUMBERED}|Epilogue:${times(90, () => '1. Ask the z-man to sit by the fire.').join(':')}`,
      ),
      `${CHAPTERS}|Epilogue=z`,
    ],
    [
      'a short piece about books between short numbered chapters',
      listed('1:a/6|Hail:z?/6|2:b*2|3:c*2'),
      '1=a|Hail=z|2=b|3=c',
    ],
    [
      'a piece about books inside the unnumbered opening',
      listed(`Hail:y|Snow:z?/6|Mist:w|${NUMBERED}`),
      `Hail=y|Snow=z|Mist=w|${CHAPTERS}`,
    ],
    [
      'a piece about books after a first chapter called "Notes"',
      listed(`About Time:y?|Snow:z?/6|${TITLED}`),
      `About Time=y|Snow=z|${TITLES}`,
    ],
    [
      'a narrative nested under an introduction',
      listed(`Introduction:x/6|>Hail:z!/2|${TITLED}`),
      `Hail=z|${TITLES}`,
    ],
    [
      'chapters after an invitation in mid-book',
      listed('Rain:a|Read on for an excerpt:x/12|Sun:b|Fog:c'),
      TITLES,
    ],
    [
      'a short piece that mentions books twice',
      listed(
        `${NUMBERED}|Later:The z-man shut the book, and the story was done.`,
      ),
      `${CHAPTERS}|Later=z`,
    ],
    [
      'a long one that mentions them now and then',
      listed(`${NUMBERED}|Later:z:z?/12`),
      `${CHAPTERS}|Later=z`,
    ],
    [
      'a narrative with footnotes about books',
      epub(
        '# 1|a|@# 2|b|@# Afterword|z!/6|<aside epub:type="footnote">See the author’s novel.</aside>',
        '1=1|2=2|Afterword=3',
      ),
      '1=a|2=b|Afterword=z',
    ],
    [
      'a short chapter of questions in dialogue',
      listed('Rain:a|Sun:Who Goes There?:Is It The b-man?|Fog:c'),
      TITLES,
    ],
    [
      'story under a marked title after a plain preface',
      epub('Preface|x/2|## The Ferry|z|@# 1|a|@# 2|b', 'Preface=1|1=2|2=3'),
      'The Ferry=z|1=a|2=b',
    ],
    [
      'the last chapter’s opening under a label',
      txt('^Chapter 1|a|^Chapter 2|Rain|^Vocabulary|b'),
      'Chapter 1=a|Chapter 2=b',
    ],
    [
      'what a last chapter quotes',
      txt(`${TEXT}|He read:|^Preface|d/2`),
      `${CHAPTERS}d`,
    ],
    [
      'text after a label in a book with no chapters',
      txt('a|Glossary|b/4'),
      'part=ab',
    ],

    ...['Preface', 'Introduction', 'Notes', 'Foreword', 'Editor’s Note'].map(
      (title) => [
        `a narrative with no dialogue headed "${title}"`,
        listed(`${title}:z!/4|Contents:Rain|${NUMBERED}`),
        `${title}=z|${CHAPTERS}`,
      ],
    ),
    [
      'a narrative that the markup calls matter',
      epub(
        '<div epub:type="frontmatter">|z!|</div>|@# Chapter 1|a|@# Chapter 2|b',
      ),
      '冒頭=z|Chapter 1=a|Chapter 2=b',
    ],
    [
      'a chapter called "Footnotes" that narrates',
      listed('Rain:a|Footnotes:b!|Fog:c'),
      'Rain=a|Footnotes=b|Fog=c',
    ],
    [
      'chapters after an excerpt from a diary',
      listed('Rain:a*3|Sun:b*3|Excerpt from a Diary:c!/2|Fog:d/2'),
      'Rain=a|Sun=b|Excerpt from a Diary=c|Fog=d',
    ],
    ...['The Mill', 'Ann Pell', 'For Tom'].map((title) => [
      `a short opening under "${title}", in the first chapter`,
      listed(`${title}:z/12|${TITLED}`),
      'Rain=za|Sun=b|Fog=c',
    ]),
    [
      'a short opening under a title and a byline',
      txt(`The Mill|by Ann Pell|z/12|${TEXT}`),
      'Chapter 1=za|Chapter 2=b|Chapter 3=c',
    ],
    [
      'a short opening after the contents',
      txt(`Contents|Rain|Sun|z/12|${TEXT}`),
      'Chapter 1=za|Chapter 2=b|Chapter 3=c',
    ],
    [
      'a short last piece with an address in it',
      listed(`${NUMBERED}|Later:See www.example.com.:z/6`),
      `${CHAPTERS}|Later=z`,
    ],

    [
      'a last chapter that sounds like matter',
      listed(`${TITLED}|A Conversation with My Father:d`),
      `${TITLES}|A Conversation with My Father=d`,
    ],
    [
      'the same after numbered ones',
      listed(`${NUMBERED}|A Note on the Door:d`),
      `${CHAPTERS}|A Note on the Door=d`,
    ],
    [
      'a first chapter that does',
      listed(`About the Book I Stole:z|${TITLED}`),
      `About the Book I Stole=z|${TITLES}`,
    ],
    [
      'a short one between others',
      listed('Rain:a|A Note from Home:b/6|Fog:c'),
      'Rain=a|A Note from Home=b|Fog=c',
    ],
    [
      '"Notes" of a chapter’s size',
      listed(`${TITLED}|Notes:d`),
      `${TITLES}|Notes=d`,
    ],
    [
      'a long last chapter among far longer ones',
      listed('Rain:a*9|Sun:b*9|About Time:c*2'),
      'Rain=a|Sun=b|About Time=c',
    ],
    [
      'the text under a preface that has no end',
      txt('Preface|a*2|^Copyright|All rights reserved.'),
      'part=a',
    ],
    [
      'the story after an introduction, at a title set like it',
      txt(`^Introduction|x|^THE FERRY|z|${TEXT}`),
      `THE FERRY=z|${CHAPTERS}`,
    ],
    [
      'the same at the book’s title',
      txt(`The Ferry|Introduction|x|The Ferry|z|${TEXT}`),
      `The Ferry=z|${CHAPTERS}`,
    ],
    [
      'the same at a heading of its level',
      epub(
        '## Introduction|x|## The Ferry|z|@## 1|a|@## 2|b|@## 3|c',
        'Introduction=1|1=2|2=3|3=4',
      ),
      'The Ferry=z|1=a|2=b|3=c',
    ],
    [
      'an unlisted file after a title page',
      epub('The Mill|@z|@# Rain|a|@# Sun|b', 'Title Page=1|Rain=3|Sun=4'),
      '冒頭=z|Rain=a|Sun=b',
    ],
    [
      'an unlisted file after marked matter',
      epub(
        '<div epub:type="preface">|x|</div>|@z|@# Rain|a|@# Sun|b',
        'Preface=1|Rain=3|Sun=4',
      ),
      '冒頭=z|Rain=a|Sun=b',
    ],
    [
      'long prose under a listed copyright page',
      listed(`Copyright:All rights reserved.:z*2|${TITLED}`),
      `冒頭=z|${TITLES}`,
    ],
    [
      'a chapter that the markup calls matter',
      epub('<div epub:type="frontmatter">|# Chapter 1|a|</div>|@# Chapter 2|b'),
      'Chapter 1=a|Chapter 2=b',
    ],
    [
      'chapters nested under an introduction',
      listed(`Introduction:x/6|>Rain:a|>Sun:b|>Fog:c`),
      TITLES,
    ],
    [
      'a prologue nested there',
      listed(`Introduction:x/6|>Prologue:z|${TITLED}`),
      `Prologue=z|${TITLES}`,
    ],
    [
      'a chapter nested under the contents',
      listed(`Contents|>Hail:z|${TITLED}`),
      `Hail=z|${TITLES}`,
    ],
    [
      'titled chapters before a page of matter',
      listed('Hail:y/2|Snow:z/2|Epigraph:x/12|Rain:a*3|Sun:b*3|Fog:c*3'),
      `Hail=y|Snow=z|${TITLES}`,
    ],
    [
      'an anthology’s short last story',
      listed(
        'Rain:a|About the Author:x/12|Sun:b|About the Author:x/12|Fog:c|About the Author:x/12|Hail:d/2',
      ),
      `${TITLES}|Hail=d`,
    ],
    [
      'a chapter after notes that counts on',
      listed('1:a*3|2:b*3|Notes:x/12|3:c/2|4:d/2'),
      '1=a|2=b|3=c|4=d',
    ],
    [
      'a last part after notes',
      listed('Part 1|1:a*3|2:b*3|Notes:x/12|Part 2|1:c/2'),
      'Part 1 / 1=a|Part 1 / 2=b|Part 2 / 1=c',
    ],
    [
      'a new count after notes in mid-book',
      listed('1:a|2:b|Notes:x/12|1:c|2:d'),
      '1=a|2=b|1=c|2=d',
    ],
    [
      'an epilogue after the acknowledgments',
      listed('1:a*3|2:b*3|Acknowledgments:x/12|Epilogue:c/2'),
      '1=a|2=b|Epilogue=c',
    ],
    [
      'the only count, under an empty preface',
      txt('Preface|I|a/2|Interlude|b|II|c*2'),
      'I=a|Interlude=b|II=c',
    ],
    [
      'a long count there',
      txt('Preface|I|a|II|b|I|c|II|d'),
      'I=a|II=b|I=c|II=d',
    ],
    [
      'a count after a preface’s own text',
      txt('Preface|x/6|I|a/2|II|b/2|I|c*3|II|d*3'),
      'I=a|II=b|I=c|II=d',
    ],
    [
      'verse under its title',
      listed(
        `${TITLED}|Song:${times(30, () => 'The d-man of the river').join(':')}`,
      ),
      `${TITLES}|Song=d`,
    ],
  ])('%s', gives)
})

describe('matter is left out:', () => {
  const LONG = 'Rain:a*4|Sun:b*4|Fog:c*4'
  it.each([
    [
      'an introduction with dates for sub-headings',
      txt(`Introduction|x/2|1862|y|${TEXT}`),
      CHAPTERS,
    ],
    [
      'notes, though a long piece is nested in them',
      listed('Rain:a*3|Sun:b*3|Fog:c*3|Hail:d*3|Notes:x?|>Rain:y*2'),
      `${TITLES}|Hail=d`,
    ],
    [
      'a dedication in the form of a letter',
      txt(`Dedication|x/2|${TEXT}`),
      CHAPTERS,
    ],
    [
      'a short piece before parts with titled chapters',
      listed(
        'The Persons:Mira, a Miller:Tom, Her Son (x-man)|Act 1|>Rain:a|Act 2|>Sun:b',
      ),
      'Rain=a|Sun=b',
    ],
    [
      'notes with numbered sections under them',
      listed(`Rain:a*3|Sun:b*3|Fog:c*3|Notes:x/2|>I:y/4|>II:z/4`),
      TITLES,
    ],
    [
      'an introduction before long parts',
      listed('Introduction:x|Part 1:a|Part 2:b|Part 3:c'),
      'Part 1=a|Part 2=b|Part 3=c',
    ],
    [
      'marked matter inside a chapter’s file',
      epub(
        '# Rain|a|@# Sun|b|<div epub:type="appendix">|x/4|</div>',
        'Rain=1|Sun=2',
      ),
      'Rain=a|Sun=b',
    ],
    [
      'a preface with a scene break',
      txt(`^Preface|x/2|^y/2|${TEXT}`),
      CHAPTERS,
    ],
    ['footnotes of a chapter’s size', listed(`${TITLED}|Footnotes:x`), TITLES],

    [
      'a title page after a footnote',
      epub(
        `<aside epub:type="footnote">It is so, they say.</aside>|The x-man Press|by Ann Pell|a`,
      ),
      'part=a',
    ],
    [
      'a list of chapters with other titles and long summaries',
      txt(
        `${times(4, (n) => `Chapter ${n} Rain|x!/4`).join('|')}|${times(3, (n) => `Chapter ${n}|a*4`).join('|')}`,
      ),
      'Chapter 1=a|Chapter 2=a|Chapter 3=a',
    ],

    [
      'a page about books after a short opening line',
      listed(`Hail:It rained.|Snow:x?/6|${TITLED}`),
      TITLES,
    ],
    [
      'notes in an EPUB’s list',
      epub(
        `# 1|a|@# 2|b|@# Key|<ol>${'<li>He gave it to the x-man, and she left.</li>'.repeat(4)}</ol>`,
        '1=1|2=2|Key=3',
      ),
      '1=a|2=b',
    ],
    [
      'a play’s list of scenes',
      txt(
        'Contents|Scene I. The x-man at home.|Scene II. A street.|Act 1|a|Act 2|b',
      ),
      'Act 1=a|Act 2=b',
    ],
    [
      'captions that name people',
      listed(
        `Illustrations:${times(4, () => 'He saw that the x-man had gone').join(':')}|${TITLED}`,
      ),
      TITLES,
    ],
    [
      'a notice that opens a file',
      txt('Visit www.example.com to meet the x-man.|a'),
      'part=a',
    ],
    [
      'an unlisted file of notes under a marked heading',
      epub('# 1|a|@### Footnotes|x/6|@# 2|b', '1=1|2=3'),
      '1=a|2=b',
    ],
    [
      'notes under a heading tag after plain chapters',
      epub('Chapter 1|a|Chapter 2|b|## Notes|x/6'),
      'Chapter 1=a|Chapter 2=b',
    ],
    [
      'advertisements after a plain "THE END"',
      txt('Chapter 1|a|Chapter 2|b|THE END|New Books|x?/6'),
      'Chapter 1=a|Chapter 2=b',
    ],

    [
      'a preface with a plain title in it',
      txt('Preface|x/2|Early Years|y|Chapter 1|a|Chapter 2|b'),
      'Chapter 1=a|Chapter 2=b',
    ],
    [
      'a colophon that does not stand out',
      txt(`${TEXT}|Colophon|x/4`),
      CHAPTERS,
    ],
    [
      'a preview after a page of titles',
      listed(`1:a*3|2:b*3|Also by Ann Pell:x/12|1:y|2:z/4`),
      '1=a|2=b',
    ],
    [
      'notes of a chapter’s size with their own sections',
      listed(`Rain:a*2|Sun:b*2|Fog:c*2|Hail:d*2|Notes:x/2|>More:y/2`),
      `${TITLES}|Hail=d`,
    ],
    [
      'an introduction under a part’s title',
      listed(`Part 1|>Introduction:x|>1:a|>2:b|>3:c`),
      '1=a|2=b|3=c',
    ],
    [
      'a long title page',
      listed(
        `The Mill:${times(30, () => 'The Old x-man River').join(':')}|${TITLED}`,
      ),
      TITLES,
    ],
    [
      'an introduction after a blurb',
      listed(
        'Who Did It?:x?/4|Introduction:y?/2|Dedication:For Tom.|Rain:a|Sun:b|Fog:c',
      ),
      TITLES,
    ],
    [
      'a short piece with a doubtful title',
      listed(`${TITLED}|A Note on the Door:x?/6`),
      TITLES,
    ],
    [
      'a longer one outside the numbering',
      listed(`${NUMBERED}|A Note on the Door:x?/2`),
      CHAPTERS,
    ],
    [
      'one that names the author',
      listed(`${NUMBERED}|A Conversation with Ann Pell:x`),
      CHAPTERS,
    ],
    [
      'an introduction of a chapter’s size in a long book',
      listed(
        `Introduction:${ESSAY}|${times(11, (n) => `Song ${'ABDEFGHJKMN'[n - 1]}:a`).join('|')}`,
      ),
      times(11, (n) => `Song ${'ABDEFGHJKMN'[n - 1]}=a`).join('|'),
    ],
    [
      'an introduction’s sub-headings',
      txt(
        `The Mill|^^Introduction|x|^Early Years|y|${TEXT.replace(/\^/g, '^^')}`,
      ),
      CHAPTERS,
    ],
    [
      'the same in markup',
      epub('# Introduction|x|### Early Years|y|@# 1|a|@# 2|b|@# 3|c'),
      '1=a|2=b|3=c',
    ],
    [
      'a preface’s own subtitle',
      txt(`^Preface|^A Life by Water|x|${TEXT}`),
      CHAPTERS,
    ],
    [
      'a preface whose heading has a file to itself',
      epub('# Preface|@y?|@# 1|a*2|@# 2|b*2', 'Preface=1|1=3|2=4'),
      '1=a|2=b',
    ],
    [
      'an afterword’s second file',
      epub('# 1|a*3|@# 2|b*3|@# Afterword|x|@y?', '1=1|2=2|Afterword=3'),
      '1=a|2=b',
    ],
    [
      'a preface under a part’s heading',
      txt('Part 1|Preface|x|Chapter 1|a|Part 2|Chapter 2|b'),
      'Chapter 1=a|Chapter 2=b',
    ],
    [
      'a preface under a title that is set like the chapters’',
      txt(
        '^THE MILL|Ann Pell|He came.|Preface|x/4|^RAIN|a*2|^SUN|b*2|^FOG|c*2',
      ),
      'RAIN=a|SUN=b|FOG=c',
    ],
    [
      'a blurb before the copyright page',
      listed(`Who Did It?:x!/4|Copyright:ISBN 1.|${TITLED}`),
      TITLES,
    ],
    [
      'questions under any title',
      listed(
        `${NUMBERED}|Think Again:${times(20, () => QUESTIONS.replace(/\|/g, ':')).join(':')}`,
      ),
      CHAPTERS,
    ],
    [
      'exercises between chapters',
      listed(
        `Chapter 1:a|Exercises:${QUESTIONS.replace(/\|/g, ':')}|Chapter 2:b`,
      ),
      'Chapter 1=a|Chapter 2=b',
    ],
    [
      'an answer key by chapter',
      txt(
        `${TEXT}|^Answer Key|Chapter 1|1. The x-man did.|Chapter 2|1. The x-man did.`,
      ),
      CHAPTERS,
    ],
    [
      'notes under the chapters’ titles',
      listed(`${LONG}|Notes:x/12|Sun:y*2`),
      TITLES,
    ],
    [
      'long notes under the chapters’ numbers',
      listed(`${NUMBERED}|Endnotes|>Chapter 1:x/2|>Chapter 2:y/2`),
      CHAPTERS,
    ],
    [
      'a translation between chapters',
      txt(`Chapter 1|a|第1章|${JAPANESE}|Chapter 2|b|第2章|${JAPANESE}`),
      'Chapter 1=a|Chapter 2=b',
    ],
    [
      'a word list with English examples',
      txt(`${TEXT}|^ワードリスト|ferry 渡し船|The x-man took a ferry.`),
      CHAPTERS,
    ],
    ['advertisements after "THE END"', txt(`${TEXT}|^THE END|x?/2`), CHAPTERS],
    ['the same under a title', txt(`${TEXT}|THE END|New Books|x?/2`), CHAPTERS],
    [
      'the same set like a chapter',
      txt(`${TEXT}|^THE END|^New Books|x?/2`),
      CHAPTERS,
    ],
    ['an afterword that stands out', txt(`${TEXT}|^Afterword|x`), CHAPTERS],
    ['acknowledgments that do not', txt(`${TEXT}|Acknowledgments|x`), CHAPTERS],
    [
      'an unlisted file of notes between chapters',
      epub('# Rain|a|@Footnotes|x/6|@# Sun|b', 'Rain=1|Sun=3'),
      'Rain=a|Sun=b',
    ],
    [
      'a copyright page that opens a book with no chapters',
      txt('Copyright|x/12|^a').replace('x-man', 'ISBN x-man'),
      'part=a',
    ],
  ])('%s', gives)
})

describe('a label inside a chapter', () => {
  const inEach = (box: string) =>
    txt(`Chapter 1|${box}|a|Chapter 2|${box}|b|Chapter 3|${box}|c`)
  it.each([
    ['"Notes:" at the top of each', inEach('Notes:|Thank you all.'), CHAPTERS],

    [
      'a title and then books, in the last',
      txt('Chapter 1|a|Chapter 2|b|About Time|c?/6'),
      'Chapter 1=a|Chapter 2=bc',
    ],

    [
      'links at the top of each',
      inEach('Previous Chapter|Table of Contents|Next Chapter'),
      CHAPTERS,
    ],
    [
      'a note at the top of the last alone',
      txt('Chapter 1|a|Chapter 2: Sun|Author’s Note|b'),
      'Chapter 1=a|Chapter 2: Sun=b',
    ],
    [
      'a box in the middle of each',
      txt('Chapter 1|a|^Vocabulary|b|Chapter 2|c|^Vocabulary|d'),
      'Chapter 1=ab|Chapter 2=cd',
    ],
    [
      'a box under a lesser heading',
      epub('## Chapter 1|a|## Chapter 2|b|### Vocabulary|c'),
      'Chapter 1=a|Chapter 2=bc',
    ],
    ['"NOTES" in the last', txt(`${TEXT}|NOTES|d/2`), `${CHAPTERS}d`],
    ['"THE END" in the last', txt(`${TEXT}|THE END|d/2`), `${CHAPTERS}d`],
    [
      '"Preface" in the first',
      txt('Chapter 1|a|^Preface|b/6|Chapter 2|c'),
      'Chapter 1=ab|Chapter 2=c',
    ],
    [
      '"Dedication" in a book with no chapters',
      txt('a|Dedication|b/4'),
      'part=ab',
    ],
    [
      '"Notes" over a long stretch of the last',
      txt('^Rain|a|^Sun|b|^Fog|c/2|^NOTES|d'),
      `${TITLES}d`,
    ],
  ])('takes no story: %s', gives)

  it.each([
    ['Vocabulary', 'ferry: a boat|gate (n) - a door'],
    [
      'Activities',
      `Answer the questions.|${QUESTIONS}|Choose one.|a) the miller`,
    ],
    ['Chapter 1 Exercises', QUESTIONS],
    ['【語注】', 'ferry：渡し船|gate：門'],
  ])('takes the list under %s', async (label, list) => {
    const book = await read(
      txt(`Chapter 1|He came.|${label}|${list}|She left.|Chapter 2|It rained.`),
    )
    expect(textsOf(book)).toEqual(['He came.\nShe left.', 'It rained.'])
    expect(leftOutOf(book)).not.toEqual([])
  })

  it.each(['“Come in.”', 'It rained.|It snowed.|It froze.', 'a/12'])(
    'takes no list beyond %s',
    async (story) => {
      const text = await textOf(
        txt(
          `Chapter 1|He came.|Notes|${story}|1. Buy milk.|Chapter 2|It rained.`,
        ),
      )
      expect(text).toContain('1. Buy milk.')
    },
  )

  it.each([
    '“Notes”',
    'About time.',
    'A Note from Home',
    'Notes on a scandal lay there.',
  ])('is not %s', async (line) => {
    expect(
      await textOf(txt(`Chapter 1|He came.|${line}|1. Buy milk.|Chapter 2|a`)),
    ).toContain('1. Buy milk.')
  })
})

describe('Japanese', () => {
  it.each([
    ['after a tab', `He came home.\t${JAPANESE}`, 'He came home.'],
    [
      'on the next line',
      `He came home.\n${JAPANESE}\nShe left.`,
      'He came home.\nShe left.',
    ],
    ['before the English', `${JAPANESE} He came home.`, 'He came home.'],
    ['with a name in it', 'He came home. Tomは帰った。', 'He came home.'],
    [
      'as a gloss',
      'He lit a lantern（ランタン） and left.',
      'He lit a lantern and left.',
    ],
    [
      'after a phrase',
      'He came.\n\nlook at the man and the others ～を見る',
      'He came.',
    ],
    [
      'as a gloss on a wrapped line',
      'He went down to the river before the sun had risen, and he\nlit a lantern（ランタン） by the door of the\nmill.',
      'He went down to the river before the sun had risen, and he lit a lantern by the door of the mill.',
    ],
    ['as a quoted word', 'The sign 心 means heart.', 'The sign means heart.'],
    [
      'beside a headword',
      'He came.\n\nlook after ～の世話をする\n\nferry n. 渡し船',
      'He came.',
    ],
  ])('is never in the text: %s', async (_, file, text) => {
    expect(await textOf(file)).toBe(text)
  })
})

it('lists each piece with its length', async () => {
  const { leftOut } = await read(
    listed(
      `The Mill:For Tom, who waited.|${NUMBERED}|Endnote 1:He dies.|Endnote 2:She does too.|全訳:${JAPANESE}|Also by Ann Pell`,
    ),
  )
  expect(leftOut).toEqual([
    {
      title: 'The Mill',
      words: 4,
      japaneseCharacters: 0,
    },
    { title: 'Endnote', words: 5, japaneseCharacters: 0 },
    {
      title: '全訳',
      words: 0,
      japaneseCharacters: JAPANESE.length,
    },
  ])
})

it('lists matter and its sub-sections as one piece, and the rest by their own titles', async () => {
  const book = await read(
    listed(
      `Contents:Rain and More|>A Life:x?/4|Preface:x/6|>Early Years:x/3|${NUMBERED}|For Sale:ISBN 1.`,
    ),
  )
  expect(leftOutOf(book)).toEqual(['Contents', 'Preface', 'For Sale'])
})
