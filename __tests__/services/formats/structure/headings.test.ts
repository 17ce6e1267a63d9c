import { read, textOf, times, titlesOf } from '../helpers'
import { epub, gives, listed, txt } from './books'

const QUESTIONS = '1. Who came?|2. Why did he go?|3. Where is it?'

describe('"Chapter N"', () => {
  it.each([
    'Chapter N of 3',
    'the ferry town - chapter N',
    'Volume 1 Chapter N: The Gate',
    'The Ferry Town - Chapter N',
    'Book One, Chapter N',
    '■ Chapter N The Gate',
    '【Chapter N】',
    '★Chapter N★',
    'Chapter #N',
    'chapter N: the gate',
    'chapter.00N The Road',
    'Ch. N',
    '第N話 The Gate',
    'Chapter N 門',
    'Stave N',
    'Day N: Rain',
  ])('heads a chapter as "%s"', async (pattern) => {
    const headings = times(3, (n) => pattern.replace('N', `${n}`))
    const book = await read(txt(headings.map((line) => `${line}|a`).join('|')))
    expect(titlesOf(book)).toEqual(headings)
  })

  it.each([
    [
      'in kanji',
      txt('第十九章|a|第二十章|b|第二一章|c'),
      '第十九章=a|第二十章=b|第二一章=c',
    ],
    ['once', txt('Chapter 1|a'), 'Chapter 1=a'],
    [
      'at a chapter’s end',
      txt('Chapter 1|a|End of Chapter 1|b|Chapter 2|c'),
      'Chapter 1=ab|Chapter 2=c',
    ],
    [
      'in a sentence',
      txt('Chapter 1|a|He read Chapter 7|b|Chapter 2|c'),
      'Chapter 1=ab|Chapter 2=c',
    ],
    [
      'as a reference among plain headings',
      txt(
        'Chapter 1|a|Chapter 2|b|Genesis, Chapter 9|c|Chapter 3|d|Chapter 4|e',
      ),
      'Chapter 1=a|Chapter 2=bc|Chapter 3=d|Chapter 4=e',
    ],
    [
      'as the one reference in a book of numerals',
      txt('I|a|II|b|Genesis, Chapter 9|c|III|d'),
      'I=a|II=bc|III=d',
    ],
    [
      'again, over its exercises',
      txt(`Chapter 1|a|Chapter 1 Exercises|${QUESTIONS}|Chapter 2|b`),
      'Chapter 1=a|Chapter 2=b',
    ],
    [
      'again, as a running head',
      txt('Chapter 1 Rain|a|Chapter 1 Rain|b|Chapter 2 Sun|c'),
      'Chapter 1 Rain=ab|Chapter 2 Sun=c',
    ],
    [
      'again, by a misprint',
      txt('Chapter 1 Rain|a|Chapter 1 Sun|b'),
      'Chapter 1 Rain=a|Chapter 1 Sun=b',
    ],
    [
      'again, in the next part',
      txt('Part 1|Chapter 1|a|Part 2|Chapter 1|b'),
      'Part 1 / Chapter 1=a|Part 2 / Chapter 1=b',
    ],
    [
      'with a sentence for a title',
      txt(
        `Chapter 1. In which ${'the miller goes out and '.repeat(4)}is lost.|a|Chapter 2|b`,
      ),
      `Chapter 1. In which ${'the miller goes out and '.repeat(4)}is lost.=a|Chapter 2=b`,
    ],
  ])('%s', gives)
})

describe('a count', () => {
  it.each([
    [
      'may stand after a volume’s number',
      txt('Vol. 1 Chapter 1|a/12|Vol. 1 Chapter 2|b/12'),
      'Vol. 1 Chapter 1=a|Vol. 1 Chapter 2=b',
    ],

    [
      'may follow other words half of the time',
      txt('Chapter 1|a|Chapter 2|b|Book Two, Chapter 1|c|Chapter 2|d'),
      'Chapter 1=a|Chapter 2=b|Book Two, Chapter 1=c|Chapter 2=d',
    ],
    [
      'is no list where each number has a page of prose',
      txt('1|a/2|2|b/2|3|c/2|1|d*9|2|e*9'),
      '1=a|2=b|3=c|1=d|2=e',
    ],
    ['may end with an empty heading', txt('I|a|II|b|III'), 'I=a|II=b'],
    [
      'may be all questions, if they are called chapters',
      txt('Chapter 1: Who?|a|Chapter 2: Why?|b'),
      'Chapter 1: Who?=a|Chapter 2: Why?=b',
    ],
    [
      'takes in a stray after another number',
      txt('I|a|II|b|Room 9|c|III. Fog|d'),
      'I=a|II=bc|III. Fog=d',
    ],
    [
      'is not footnotes',
      epub(
        'a/2|<aside epub:type="footnote">I</aside>|b/2|<aside epub:type="footnote">II</aside>|c/2',
      ),
      'part=abc',
    ],
    [
      'is not long numbered sentences',
      txt(
        times(
          2,
          (n) => `${n}. The z-man ${'ran and '.repeat(14)}ran.|a/2`,
        ).join('|'),
      ),
      'part=za',
    ],
    [
      'opens with "I" before a title, past other lines',
      txt('I THE MILL|a|Exit|b|II THE FORD|c|III THE SEA|d'),
      'I THE MILL=ab|II THE FORD=c|III THE SEA=d',
    ],
    [
      'does not open with "I" before another number',
      txt('I AM BORN|z/2|III. Rain|a|IV. Sun|b'),
      '冒頭=z|III. Rain=a|IV. Sun=b',
    ],

    [
      'yields to titles where it opens late',
      txt('^Rain|a|^Sun|b|^Fog|I|c/2|II|d/2|III|e/2|^Hail|f'),
      'Rain=a|Sun=b|Fog=cde|Hail=f',
    ],
    [
      'yields to titles where it ends early',
      txt('^Rain|I|a/2|II|b/2|^Sun|c|^Fog|d|^Hail|e'),
      'Rain=ab|Sun=c|Fog=d|Hail=e',
    ],
    [
      'may have sub-numbers',
      txt('Chapter 1|a|Chapter 1.5|b'),
      'Chapter 1=a|Chapter 1.5=b',
    ],
    [
      'is not its running heads',
      txt('Chapter 1|a|CHAPTER 1. RAIN|b|Chapter 2|c'),
      'Chapter 1=ab|Chapter 2=c',
    ],
    [
      'goes on after a list that would continue it',
      txt('1. Rain|a|2. Sun|b|1. Eggs|2. Milk|3. Tea|4. Jam|c|3. Fog|d'),
      '1. Rain=a|2. Sun=bc|3. Fog=d',
    ],
    [
      'is not a word and the pronoun',
      txt('Part One|Then I Left|a|Then II Came|b|Part Two|c*2'),
      'Part One=ab|Part Two=c',
    ],
    [
      'is not a part in a sentence',
      txt('Part one, she said.|a/2|Part two, she said.|b/2'),
      'part=ab',
    ],
    [
      'is not the long sections of a last story',
      txt('Tale 1|a|Tale 2|b|Tale 3|I|c|II|d|III|e|IV|f|V|g'),
      'Tale 1=a|Tale 2=b|Tale 3=cdefg',
    ],
    [
      'is not short sections before long tales',
      txt('Tale 1|a|Tale 2|b|Tale 3|c|Verse 1|d/12|Verse 2|e/12'),
      'Tale 1=a|Tale 2=b|Tale 3=cde',
    ],
    [
      'may have long titles',
      txt(`I. ${'Rain and Wind '.repeat(7)}Too|a|II. Sun|b`),
      `I. ${'Rain and Wind '.repeat(7)}Too=a|II. Sun=b`,
    ],
    [
      'takes a title in kanji order',
      txt('第一部|第一章|a|第二部|第一章|b'),
      '第一部 / 第一章=a|第二部 / 第一章=b',
    ],
    [
      'keeps a title that begins with "I"',
      txt('1|I Go to Sea|a|2|Rain|b'),
      '1 I Go to Sea=a|2 Rain=b',
    ],
    [
      'keeps a capital "I" after the word',
      txt('CHAPTER I IN THE RAIN|a|CHAPTER TWO THE SUN|b'),
      'CHAPTER I IN THE RAIN=a|CHAPTER TWO THE SUN=b',
    ],
    [
      'is not a word in lower case',
      txt('a/4|part 1|b/4|part 2|c/4|iv|d/4|vi|e/4'),
      'part=abcde',
    ],
    [
      'is not lines that open with a number',
      txt('1 egg|a/2|2 eggs|b/2'),
      'part=ab',
    ],
    ['is not compounds', txt('One-Eyed Jack|a/2|Two-Gun Tom|b/2'), 'part=ab'],
    [
      'is not numbered sentences',
      txt(
        '1 He came, and sat.|a/2|2 She left, too.|b/2|II Do not go.|c/4|III Do not stay.|d/4',
      ),
      'part=abcd',
    ],
    [
      'is not outdone by sub-titles that divide it more finely',
      txt(
        times(
          5,
          (n) =>
            `${n}|a/2|^Noon ${'ABDEF'[n - 1]}|a/2|^Dusk ${'ABDEF'[n - 1]}|a/2`,
        ).join('|'),
      ),
      times(5, (n) => `${n}=a`).join('|'),
    ],
    [
      'takes a stray only where its number is free',
      txt('I. Rain|a|II|b|II. Sun|c'),
      'I. Rain=ab|II. Sun=c',
    ],
    [
      'takes no stray from a list',
      txt('Chapter 1|a|2. Eggs|3. Milk|4. Tea|b|Chapter 3|c'),
      'Chapter 1=ab|Chapter 3=c',
    ],
    [
      'takes no question for a stray',
      txt('Chapter 1|a|2. Who saw the miller?|b'),
      'Chapter 1=ab',
    ],
    [
      'is not one listed number',
      listed('Rain:a|Sun:b|About the Author:x/12|1984:y?/6'),
      'Rain=a|Sun=b',
    ],
    [
      'is not one listed word and number',
      listed('Room 101:For Tom, who waited.|Rain:a|Sun:b'),
      'Rain=a|Sun=b',
    ],
    [
      'is not hidden by questions',
      txt(`1. Rain|a|${QUESTIONS}|2. Sun|b|${QUESTIONS}|3. Fog|c|${QUESTIONS}`),
      '1. Rain=a|2. Sun=b|3. Fog=c',
    ],
    [
      'goes on after a list that ends one short',
      txt('1. Rain|a|2. Sun|b|1. Eggs|2. Milk|3. Fog|c|4. Hail|d'),
      '1. Rain=a|2. Sun=b|3. Fog=c|4. Hail=d',
    ],
    [
      'goes on after a list with prose under it',
      txt('1. Rain|a|2. Sun|b|1. Eggs|2. Milk|3. Tea|c|3. Fog|d'),
      '1. Rain=a|2. Sun=bc|3. Fog=d',
    ],
    [
      'goes on after a list that ends at its own number',
      txt('1. Rain|a|2. Sun|b|1. Eggs|2. Milk|c|3. Fog|d'),
      '1. Rain=a|2. Sun=bc|3. Fog=d',
    ],
    [
      'keeps short chapters at its start',
      txt('1|a/12|2|b/12|3|c*2|4|d*2'),
      '1=a|2=b|3=c|4=d',
    ],
    [
      'keeps short chapters at its end',
      txt('1|a*2|2|b*2|3|c/12|4|d/12|5|e/12'),
      '1=a|2=b|3=c|4=d|5=e',
    ],
    ['survives a missing number', txt('I|a|III|b|V|c'), 'I=a|III=b|V=c'],
    [
      'takes in a heading of another form',
      txt('I|a|II. The Ford|b|III|c'),
      'I=a|II. The Ford=b|III=c',
    ],
    [
      'takes in no section’s number',
      txt('I. Rain|I|a|II|b|II. Sun|c|I|d|II|e|III|f'),
      'I. Rain=ab|II. Sun=cdef',
    ],
    [
      'takes in no number of another kind',
      txt('I|a|II|b|3|c|Room III|d'),
      'I=a|II=bcd',
    ],
    [
      'starts high after a word',
      txt('Letter 5|a|Letter 6|b'),
      'Letter 5=a|Letter 6=b',
    ],
    [
      'is not questions with long answers',
      txt('1. Who came?|a/2|2. Why?|b/2'),
      'part=ab',
    ],
    ['is not the pages', txt('Page 1|a/6|Page 2|b/6|Page 3|c/6'), 'part=abc'],
    [
      'is not page numbers that cut sentences',
      epub('a/3|He went|1|on.|b/3|He went|2|on.|c/3|3|d/3'),
      'part=abcd',
    ],
    ['is not the sections of the last story', txt('a*3|I|b|II|c'), 'part=abc'],
    ['is not the sections of a short opening', txt('I|a/6|II|b*4'), 'part=ab'],
    [
      'is not a pronoun',
      txt('What I Saw|a|Then II Came|b|Why I Left|c'),
      'What I Saw=a|Then II Came=b|Why I Left=c',
    ],
    [
      'is not two titles that count',
      txt('Rain|a|Only One Way|b|Only Two Ways|c|Fog|d'),
      'Rain=a|Only One Way=b|Only Two Ways=c|Fog=d',
    ],
    [
      'opens with letters',
      txt('Letter 1|a|Letter 2|b|Chapter 1|c|Chapter 2|d'),
      'Letter 1=a|Letter 2=b|Chapter 1=c|Chapter 2=d',
    ],
    [
      'keeps letters inside its chapters',
      txt('Chapter 1|a|Letter 1|b|Letter 2|c|Chapter 2|d|Chapter 3|e'),
      'Chapter 1=abc|Chapter 2=d|Chapter 3=e',
    ],
    [
      'keeps a prologue’s sections in it',
      txt('Prologue|I|a|II|b|Chapter 1|c|Chapter 2|d'),
      'Prologue=ab|Chapter 1=c|Chapter 2=d',
    ],
  ])('%s', gives)
})

describe('groups', () => {
  it.each([
    [
      'are not a sign above a later chapter',
      txt('I|a|Exit|II|b|I|c|II|d'),
      'I=a|II=b|I=c|II=d',
    ],
    [
      'are not a short chapter before a later one',
      listed('1:a|Song:z/6|2:b|1:c'),
      '1=a|Song=z|2=b|1=c',
    ],
    [
      'are not the one title over all',
      listed('Tales:Told by the river.|Works|>Rain:a|>Sun:b'),
      'Rain=a|Sun=b',
    ],
    [
      'among others that have no chapters',
      listed('Act 1:a|>Noon:b|Act 2:c|Act 3:d'),
      'Act 1=a|Noon=b|Act 2=c|Act 3=d',
    ],
    [
      'that end at the next story',
      listed('The River|I:a|II:b|Rain:c|The Sea|I:d'),
      'The River / I=a|The River / II=b|Rain=c|The Sea / I=d',
    ],
    [
      'that end at a shallower entry',
      listed('Rain|>Part 1:a|>Part 2:b|Sun:c|Fog:d|Sun:e'),
      'Rain=ab|Sun=c|Fog=d|Sun=e',
    ],
    [
      'are not any short title',
      listed('Hail:w|A Song:z/4|Rain:a|1:b|2:c|A Song:y/4|Rain:d'),
      'Hail=w|A Song=z|Rain=a|1=b|2=c|A Song=y|Rain=d',
    ],
    [
      'are not a title inside a chapter',
      txt('I|a|The Sign|b|II|c|The Sign|d|I|e|II|f'),
      'I=ab|II=cd|I=e|II=f',
    ],
    [
      'that have no chapters',
      listed('Part 1:a|Part 2|Part 3:b|Part 4:The End Of All'),
      'Part 1=a|Part 3=b',
    ],
    [
      'of any word',
      txt('Phase the First|I|a|II|b|Phase the Second|I|c|II|d'),
      'Phase the First / I=a|Phase the First / II=b|Phase the Second / I=c|Phase the Second / II=d',
    ],

    [
      'of any word, with an epigraph',
      txt('Phase the First|e/12|I|a|II|b|Phase the Second|f/12|I|c|II|d'),
      'Phase the First / I=ea|Phase the First / II=b|Phase the Second / I=fc|Phase the Second / II=d',
    ],
    [
      'are not the book’s own title',
      listed('Prologue:z|The Mill|>Chapter 1:a|>Chapter 1:b'),
      'Prologue=z|Chapter 1=a|Chapter 1=b',
    ],
    [
      'are not an introduction',
      listed('Introduction:x/6|>I:a!|>II:b!|Rain:c*3|Sun:d*3'),
      'I=a|II=b|Rain=c|Sun=d',
    ],
    [
      'are not a chapter over one that is called otherwise',
      listed('Chapter 1:a|Ch. 2:b'),
      'Chapter 1=a|Ch. 2=b',
    ],
    [
      'are told by their numbers, whatever the titles',
      listed('Part 1|>1. Rain:a|Part 2|>1. Sun:b'),
      'Part 1 / 1. Rain=a|Part 2 / 1. Sun=b',
    ],

    [
      'of another word after the parts',
      txt(
        'Book 1|Chapter 1|a|Book 2|Chapter 1|b|First Epilogue|Chapter 1|c|Second Epilogue|Chapter 1|d',
      ),
      'Book 1 / Chapter 1=a|Book 2 / Chapter 1=b|First Epilogue / Chapter 1=c|Second Epilogue / Chapter 1=d',
    ],
    [
      'inside groups',
      txt(
        'Volume 1|Part 1|Chapter 1|a|Part 2|Chapter 1|b|Volume 2|Part 1|Chapter 1|c|Part 2|Chapter 1|d',
      ),
      'Volume 1 / Part 1 / Chapter 1=a|Volume 1 / Part 2 / Chapter 1=b|Volume 2 / Part 1 / Chapter 1=c|Volume 2 / Part 2 / Chapter 1=d',
    ],
    [
      'with a title',
      txt('Part 1|The River|I|a|II|b|Part 2|The Sea|I|c|II|d'),
      'Part 1 The River / I=a|Part 1 The River / II=b|Part 2 The Sea / I=c|Part 2 The Sea / II=d',
    ],
    [
      'that are titles alone',
      txt('^The River|I|a|II|b|^The Sea|I|c|II|d'),
      'The River / I=a|The River / II=b|The Sea / I=c|The Sea / II=d',
    ],
    [
      'that are not a closing signature',
      txt('I|a|II|b|Yours,|Ann Pell|I|c|II|d'),
      'I=a|II=b|I=c|II=d',
    ],
    [
      'of titled chapters',
      txt('Part 1|^Rain|a|^Sun|b|Part 2|^Fog|c|^Hail|d'),
      'Rain=a|Sun=b|Fog=c|Hail=d',
    ],
    [
      'with a title each and no chapters',
      txt('Part 1|^Rain|a|Part 2|^Sun|b|Part 3|^Fog|c'),
      'Part 1 Rain=a|Part 2 Sun=b|Part 3 Fog=c',
    ],
    [
      'with an epigraph',
      listed('Part 1:e/12|>Rain:a|>Sun:b|Part 2|>Fog:c'),
      'Rain=ea|Sun=b|Fog=c',
    ],
    [
      'with a long opening',
      listed('Part 1:e|>Rain:a|Part 2|>Fog:c'),
      'Part 1=e|Rain=a|Fog=c',
    ],
    [
      'that are unnumbered and have text',
      listed('Before:e/4|>Mira:a|>Tom:b|After:f/4|>Mira:c'),
      'Before / Mira=ea|Before / Tom=b|After / Mira=fc',
    ],
    [
      'that the contents put inside a chapter',
      listed('Part 1|Chapter 1:a|>Part 2|>Chapter 1:b'),
      'Part 1 / Chapter 1=a|Part 2 / Chapter 1=b',
    ],
    [
      'that the contents nest like stairs',
      listed('Chapter 1:a|>Chapter 2:b|>>Chapter 3:c'),
      'Chapter 1=a|Chapter 2=b|Chapter 3=c',
    ],
    [
      'under one heading for all',
      listed('Works|>Part 1|>>Rain:a|>Part 2|>>Rain:b'),
      'Part 1 / Rain=a|Part 2 / Rain=b',
    ],
  ])('%s', gives)
})

describe('sub-sections', () => {
  it.each([
    [
      'of a numbered chapter, each in its file',
      listed('Chapter 1:z/12|>Noon:a|>Dusk:b|Chapter 2:z/12|>Dawn:c'),
      'Chapter 1=zab|Chapter 2=zc',
    ],
    [
      'of one story among plain ones',
      listed('Rain|>I:a|>II:b|Sun:c|Fog:d'),
      'Rain=ab|Sun=c|Fog=d',
    ],
    [
      'of a numbered story',
      listed('I. Rain|>I:a|>II:b|II. Sun:c|III. Fog:d'),
      'I. Rain=ab|II. Sun=c|III. Fog=d',
    ],
    [
      'are not called chapters',
      listed('Rain|>Chapter 1:a|>Chapter 2:b|Sun:c|Fog:d'),
      'Chapter 1=a|Chapter 2=b|Sun=c|Fog=d',
    ],
    [
      'are not numbered titles',
      listed('Rain|>1. Noon:a|>2. Dusk:b|Sun:c|Fog:d'),
      '1. Noon=a|2. Dusk=b|Sun=c|Fog=d',
    ],
    [
      'are not a novella’s chapters',
      listed('Rain|>I:a*15|>II:b*15|Sun:c|Fog:d'),
      'I=a|II=b|Sun=c|Fog=d',
    ],
    [
      'are not all that the book has',
      epub('# Rain|a|## Noon|b|## Dusk|c', 'Rain=1'),
      'Rain=a|Noon=b|Dusk=c',
    ],
    [
      'are not an epilogue',
      listed('Chapter 1:a|Chapter 2:b|>Epilogue:c'),
      'Chapter 1=a|Chapter 2=b|Epilogue=c',
    ],
  ])('%s', gives)
})

describe('titles alone', () => {
  const RAIN = 'Rain=a|Sun=b|Fog=c'
  it.each([
    [
      'over a story’s counted sections, which stay in it',
      txt('^Rain|a|^Sun|1. Noon|b|2. Dusk|c|^Fog|d*3|^Hail|e*3'),
      'Rain=a|Sun=bc|Fog=d|Hail=e',
    ],
    [
      'that come before the contents too',
      txt('Rain|x/12|Contents|Rain|Sunshine|Foggy|Rain|a|SUNSHINE|b|Foggy|c'),
      'Rain=a|SUNSHINE=b|Foggy=c',
    ],
    ['as years', txt('1907|a|1914|b|1921|c'), '1907=a|1914=b|1921=c'],
    [
      'after a short title page',
      txt('z/4|RAIN|a|SUN|b|FOG|c'),
      'RAIN=za|SUN=b|FOG=c',
    ],
    [
      'that recur in a book with contents',
      txt('Contents|Preface|Rain|a|Mira|b|Sun|c|Mira|d'),
      'Rain=a|Mira=b|Sun=c|Mira=d',
    ],
    [
      'are not far shorter than the rest',
      txt(
        `${times(5, (n) => `^Sign ${'ABDEF'[n - 1]}|a/4`).join('|')}|^Rain|b*30|^Sun|b*30|^Fog|b*30`,
      ),
      `part=ab${'|part=b'.repeat(12)}`,
    ],

    [
      'in capitals with a stop',
      txt('RAIN.|a|SUN.|b|FOG.|c'),
      'RAIN.=a|SUN.=b|FOG.=c',
    ],
    [
      'marked, in quotation marks',
      epub('# “Come in,” he said|a|# “Go,” she said|b'),
      '“Come in,” he said=a|“Go,” she said=b',
    ],
    [
      'set apart, though signs are more',
      txt(`^RAIN|a|Exit|a|Stop|a|^SUN|b|Halt|b|Slow|b|^FOG|c|Wait|c|Look|c`),
      'RAIN=a|SUN=b|FOG=c',
    ],
    [
      'of the commoner look',
      txt('^Rain|a|^EXIT|x|^Sun|b|^STOP|y|^Fog|c|^HALT|z|^Hail|d|^Snow|e'),
      'Rain=ax|Sun=by|Fog=cz|Hail=d|Snow=e',
    ],
    [
      'that the contents mostly name',
      txt(
        'Contents|Rain|Sunny Day|Fgo|Hail|Snow|RAIN|a|SUNNY DAY|b|FOG|c|HAIL|d|SNOW|e',
      ),
      'RAIN=a|SUNNY DAY=b|FOG=c|HAIL=d|SNOW=e',
    ],
    [
      'that the contents name in one line',
      txt(
        'Contents|Rain\nSunshine\nFoggy|Rain|a|“Shine!”|x/4|SUNSHINE|b|Foggy|c',
      ),
      'Rain=ax|SUNSHINE=b|Foggy=c',
    ],
    [
      'under headings of matter',
      epub('# Preface|x/2|@### Rain|a|### Sun|b|@# Acknowledgments|y/2'),
      'Rain=a|Sun=b',
    ],
    [
      'are not the files of a book split by size',
      epub('a*35|@b*35'),
      times(10, (n) => `part=${n < 6 ? 'a' : 'b'}`).join('|'),
    ],
    ['are not one file and a short one', epub('a*3|@b/3'), 'part=ab'],
    [
      'are not lines in lower case that do not stand apart',
      txt('the rain|a/2|the sun|b/2|the fog|c/2'),
      'part=abc',
    ],
    [
      'are not sentences set apart',
      txt('^It rained.|a/2|^It snowed.|b/2|^It froze.|c/2'),
      'part=abc',
    ],
    [
      'are not lines that a comma ends',
      txt('^It rained,|a/2|^It snowed,|b/2|^It froze,|c/2'),
      'part=abc',
    ],
    ['in capitals', txt('RAIN|a|SUN|b|FOG|c'), 'RAIN=a|SUN=b|FOG=c'],
    [
      'in a sentence’s case',
      txt('The wet day|a|A long night|b|Going home|c'),
      'The wet day=a|A long night=b|Going home=c',
    ],
    ['underlined', txt('Rain\n====|a|Sun\n====|b'), 'Rain=a|Sun=b'],
    [
      'as dates',
      txt('1 June|a|2 June|b|9 June|c|March 3rd, 1901.|d'),
      '1 June=a|2 June=b|9 June=c|March 3rd, 1901.=d',
    ],
    [
      'as names that recur',
      txt('Mira|a|Tom|b|Mira|c|Tom|d'),
      'Mira=a|Tom=b|Mira=c|Tom=d',
    ],
    [
      'set apart from signs',
      txt('Rain|a|No Entry|x|Exit|y|Way Out|z|^Sun|b*3|^^Fog|c*3|^Hail|d*3'),
      'Rain=axyz|Sun=b|Fog=c|Hail=d',
    ],
    [
      'set apart, with a stop or quotation marks',
      txt('^Rain.|a|^“Sun! Sun!”|b|^Fog?|c'),
      'Rain.=a|“Sun! Sun!”=b|Fog?=c',
    ],
    [
      'set apart, after a long opening',
      txt('z|^Rain|a*2|^Sun|b*2|^Fog|c*2'),
      `冒頭=z|${RAIN}`,
    ],
    [
      'set alike in one case',
      txt('RAIN|a|Exit|x/4|SUN|b|FOG|c'),
      'RAIN=ax|SUN=b|FOG=c',
    ],
    ['under the book’s title', txt('The Mill|Rain|a|Sun|b|Fog|c'), RAIN],
    [
      'misspelt in the contents',
      txt('Contents|Rain|Sunn|Foggy|RAIN|a|SUNNY DAY|b|FOGGY|c'),
      'RAIN=a|SUNNY DAY=b|FOGGY=c',
    ],
    [
      'named by the contents, however they are set',
      txt(
        'Contents|Rain|Sunshine|Foggy|Rain|a|Exit|x|Stop|y|SUNSHINE|b|Halt|z|Way Out|w|Foggy|c*2',
      ),
      'Rain=axy|SUNSHINE=bzw|Foggy=c',
    ],
    [
      'that a converter failed to mark',
      epub('Contents|Rain|Sunshine|Foggy|@## Rain|a|SUNSHINE|b|@## Foggy|c'),
      'Rain=a|SUNSHINE=b|Foggy=c',
    ],
    [
      'as the first lines of files',
      epub('Rain|a|Exit|x|@Sun|b|@Fog|c'),
      'Rain=ax|Sun=b|Fog=c',
    ],
    [
      'one level under the book’s title',
      epub('# The Mill|# by Ann Pell|#### Rain|a|#### Sun|b|#### Fog|c'),
      RAIN,
    ],
    [
      'over a story with numbered sections',
      txt('^Rain|a|^Sun|b|^Fog|I|c|II|d|III|e|^Hail|f|^Snow|g*3|^Wind|h*3'),
      'Rain=a|Sun=b|Fog=cde|Hail=f|Snow=g|Wind=h',
    ],
    ['are not two', txt('RAIN|a/2|SUN|b/2'), 'part=ab'],
    ['are not a refrain', txt('BANG|a/2|BANG|b/2|BANG|c/2'), 'part=abc'],
    [
      'are not speakers',
      txt(
        times(9, (n) => `${['ANN.', 'TOM.', 'MIRA.'][n % 3]}|a/12`).join('|'),
      ),
      'part=a',
    ],
    [
      'are not signatures',
      txt('a/6|Yours,|^Ann|b/2|Yours,|^Tom|c/2|Yours,|^Mira|d/2'),
      'part=abcd',
    ],
    ['are not shouts', txt('“STOP!”|a/2|“HELP!”|b/2|“FIRE!”|c/2'), 'part=abc'],
    [
      'are not short sentences',
      txt('Oh, Tom!|a/2|Poor Ann.|b/2|No!|c/2'),
      'part=abc',
    ],
    [
      'are not directions or labels',
      txt(
        '^[Exit.]|a/2|^ANN:|b/2|^[Rain.]|c/2|^TOM:|d/2|^[Fog.]|e/2|^MIRA:|f/2',
      ),
      'part=abcdef',
    ],
    [
      'are not lines of a sentence',
      txt('^Rain|and so on.|a/2|^Sun|and so on.|b/2|^Fog|and so on.|c/2'),
      'part=abc',
    ],
    [
      'are not signs in one chapter',
      txt('^Rain|a/2|^Sun|b/2|^Fog|c*3'),
      'part=abc',
    ],
    [
      'are not plain signs after the opening',
      txt('a/2|RAIN|b|SUN|c|FOG|d'),
      'part=abcd',
    ],
  ])('%s', gives)
})

describe('beside numbered chapters', () => {
  const THREE = '^Chapter 1|a|^Chapter 2|b|^Chapter 3|c'
  const SAME = 'Chapter 1=a|Chapter 2=b|Chapter 3=c'
  const WIDE = THREE.replace(/\^/g, '^^^^')
  it.each([
    [
      'a title that returns later is no entry of the contents',
      txt(
        'Contents|Chapter 1|Chapter 2|Chapter 3|Chapter 1|a|Chapter 2|Mira|b|Chapter 3|Mira|c',
      ),
      'Chapter 1=a|Chapter 2 Mira=b|Chapter 3 Mira=c',
    ],
    [
      'a title set like them is a chapter',
      txt(`${THREE}|^Ten Years On|d`),
      `${SAME}|Ten Years On=d`,
    ],
    [
      'so is a side story, however it is set',
      txt(`${THREE}|Side Story: The Baker|d`),
      `${SAME}|Side Story: The Baker=d`,
    ],
    [
      'so is text after a gap like theirs',
      txt(`${WIDE}|^^^^d`),
      `${SAME}|見出しなし（75%〜）=d`,
    ],
    ['but not after a scene break', txt(`${THREE}|^d`), `${SAME}d`],
    ['nor after another gap', txt(`${WIDE}|^^^^^d`), `${SAME}d`],
    [
      'nor before the last chapter',
      txt(`^^^^Chapter 1|a|^^^^b|^^^^Chapter 2|c`),
      'Chapter 1=ab|Chapter 2=c',
    ],
    ['nor a title set otherwise', txt(`${THREE}|^THE DIARY|d`), `${SAME}d`],
    [
      'nor one where nothing stands out',
      txt('Chapter 1|a|The Diary|b|Chapter 2|c'),
      'Chapter 1=ab|Chapter 2=c',
    ],
    ['nor one over a few lines', txt(`${THREE}|^The Bill|d/6`), `${SAME}d`],
    [
      'nor one just after a chapter opens',
      txt('^Chapter 1|a/6|^The Diary|b|^Chapter 2|c|^Chapter 3|d'),
      'Chapter 1=ab|Chapter 2=c|Chapter 3=d',
    ],
    [
      'nor the sections that every chapter has',
      txt('^Chapter 1|a|^Noon|b|^Dusk|c|^Chapter 2|d|^Dawn|e'),
      'Chapter 1=abc|Chapter 2=de',
    ],
    [
      'a section’s number is no title',
      txt('Chapter 1|I|a|II|b|Chapter 2|I|c'),
      'Chapter 1=ab|Chapter 2=c',
    ],
    [
      'a titled heading takes no second title',
      txt('Chapter 1: Rain|London|a|Chapter 2: Sun|b'),
      'Chapter 1: Rain=a|Chapter 2: Sun=b',
    ],
    [
      'titles may repeat',
      txt('Chapter 1|Mira|a|Chapter 2|Mira|b'),
      'Chapter 1 Mira=a|Chapter 2 Mira=b',
    ],

    [
      'a title after a preface is a chapter',
      txt('^Preface|x|^Hail|y|^Snow|z|Chapter 1|a|Chapter 2|b'),
      'Hail=y|Snow=z|Chapter 1=a|Chapter 2=b',
    ],

    [
      'titled headings take no second title, however alike',
      txt('Chapter 1: Rain|London|a|Chapter 2: Sun|Paris|b'),
      'Chapter 1: Rain=a|Chapter 2: Sun=b',
    ],
    [
      'titles set like them are no chapters if they outnumber them',
      txt(
        '^Chapter 1|a|^Noon|b|^Chapter 2|c|^Dawn|d|^Chapter 3|e|^Dusk|f|^Night|g',
      ),
      'Chapter 1=ab|Chapter 2=cd|Chapter 3=efg',
    ],
    [
      'a marked title is a chapter',
      epub('## Chapter 1|a|## Chapter 2|b|## Ten Years On|c'),
      'Chapter 1=a|Chapter 2=b|Ten Years On=c',
    ],
    [
      'so is one that opens its file as they do',
      epub('Chapter 1|a|@Chapter 2|b|@Ten Years On|c'),
      'Chapter 1=a|Chapter 2=b|Ten Years On=c',
    ],
    [
      'a marked title may be a sentence',
      epub('## Chapter 1|a|## Chapter 2|b|## And so we all went home.|c'),
      'Chapter 1=a|Chapter 2=b|And so we all went home.=c',
    ],
    [
      'but not a paragraph',
      epub(
        `## Chapter 1|a|## Chapter 2|b|## The z-man ${'ran and '.repeat(40)}ran.|c`,
      ),
      'Chapter 1=a|Chapter 2=bzc',
    ],
    [
      'a sentence is no epilogue',
      txt(`${THREE}|Finale or not, he left.|d`),
      `${SAME}d`,
    ],
    [
      'a prologue keeps its titled sections',
      txt(`^Prologue|y/2|^Noon|z/4|${THREE}`),
      `Prologue=yz|${SAME}`,
    ],
  ])('%s', gives)
})

describe('the file’s contents are completed with', () => {
  it.each([
    [
      'no lines of a chapter’s own',
      epub('# Rain|a|## Noon|b|@# Sun|c|## Dusk|d', 'Chapter 1=1|Chapter 2=2'),
      'Chapter 1=ab|Chapter 2=cd',
    ],
    ['no title from the next number', listed('1|2:a|3:b'), '2=a|3=b'],
    [
      'nothing, where one entry is all the story',
      listed('Preface:x/6|Rain:a'),
      'part=a',
    ],
    [
      'the titled chapters of listed parts',
      epub(
        '# Part 1|## Rain|a|## Sun|b|@# Part 2|## Fog|c',
        'Part 1=1|Part 2=2',
      ),
      'Rain=a|Sun=b|Fog=c',
    ],
    [
      'those of unnumbered parts',
      epub(
        '# Before|## Rain|a|## Sun|b|@# After|## Fog|c|## Hail|d',
        'Before=1|After=2',
      ),
      'Rain=a|Sun=b|Fog=c|Hail=d',
    ],
    [
      'the chapters of listed works',
      epub('# Rain|a|Chapter 1|b|Chapter 2|c|@# Sun|d*2', 'Rain=1|Sun=2'),
      'Rain=a|Chapter 1=b|Chapter 2=c|Sun=d',
    ],
    [
      'chapters before the first entry',
      epub('Chapter 1|a|@Chapter 2|b|@Chapter 3|c', 'Chapter 2=2|Chapter 3=3'),
      'Chapter 1=a|Chapter 2=b|Chapter 3=c',
    ],
    [
      'a part’s first chapter in the same place',
      epub('Chapter 1|a|Chapter 2|b|@Chapter 3|c', 'Part 1=1|Part 2=2'),
      'Chapter 1=a|Chapter 2=b|Chapter 3=c',
    ],
    [
      'the files of listed parts',
      epub('# Part 1|@a|@b|@# Part 2|@c', 'Part 1=1|Part 2=4'),
      'Part 1 / 冒頭=a|Part 1 / 見出しなし（33%〜）=b|Part 2 / 見出しなし（66%〜）=c',
    ],
    [
      'a prologue',
      epub(
        '# The Mill|by Ann Pell|@# Prologue|a|@# Rain|b|@# Sun|c',
        'Rain=3|Sun=4',
      ),
      'Prologue=a|Rain=b|Sun=c',
    ],
    [
      'no title from a chapter’s second file',
      epub('# Rain|a|@KEEP OUT|b|@# Sun|c', 'Rain=1|Sun=3'),
      'Rain=ab|Sun=c',
    ],

    [
      'the title of a number listed apart',
      listed('Chapter 1|Rain:a|Chapter 2|Sun:b'),
      'Chapter 1 Rain=a|Chapter 2 Sun=b',
    ],
    [
      'no second copy of a file’s start',
      epub('a|@b|@c', 'Part 1=1|Part 2=3'),
      'Part 1=a|見出しなし（33%〜）=b|Part 2=c',
    ],
    [
      'no heading from under a title',
      epub('# Rain|a|@# Sun|Epilogue|b', 'Rain=1|Sun=2'),
      'Rain=a|Sun=b',
    ],

    [
      'no sub-headings',
      epub('# Rain|a|## Noon|b|## Dusk|c|@# Sun|d*2', 'Rain=1|Sun=2'),
      'Rain=abc|Sun=d',
    ],
    [
      'no second copy of a heading',
      epub('# Chapter 1|a|@# Epilogue|b', 'Chapter 1=1|Epilogue: Home=2'),
      'Chapter 1=a|Epilogue: Home=b',
    ],
    [
      'no second copy of a part',
      epub('# PART I|a|@# PART II|b', 'Part 1=1|Part 2=2'),
      'Part 1=a|Part 2=b',
    ],
    [
      'no chapters of the notes',
      epub(
        '# Rain|a*2|@# Sun|b*2|@# Notes|## Rain|x/6|## Sun|y/6',
        'Rain=1|Sun=2|Notes=3',
      ),
      'Rain=a|Sun=b',
    ],
  ])('%s', gives)
})

describe('a contents list', () => {
  const STORY = 'Chapter 1|a*2|Chapter 2|b*2|Chapter 3|c*2'
  const SAME = 'Chapter 1=a|Chapter 2=b|Chapter 3=c'
  const SUMMARIES = times(6, (n) => `Chapter ${n}|x/12`).join('|')
  it.each([
    [
      'is not a list after the story',
      txt('I|a|II|b|Step 1|Step 2|Step 3|c'),
      'I=a|II=bc',
    ],
    [
      'may have summaries under bare numbers',
      txt(
        `${times(4, (n) => `${n}. Rain|x/12`).join('|')}|1. Rain|a*2|2. Rain|b*2|3. Rain|c*2|4. Rain|d*2`,
      ),
      '1. Rain=a|2. Rain=b|3. Rain=c|4. Rain=d',
    ],
    [
      'may have summaries and titles of its own',
      txt(`${times(6, (n) => `Chapter ${n} Rain|x/12`).join('|')}|${STORY}`),
      SAME,
    ],
    [
      'does not reach a later list',
      txt(
        `Chapter 1|Chapter 2|Prologue|y|1. Eggs|2. Milk|z|${STORY}|1. Eggs|2. Milk|d`,
      ),
      `Prologue=yz|${SAME}d`,
    ],
    ['may have summaries', txt(`${SUMMARIES}|${STORY}`), SAME],

    [
      'may have summaries under titles that the chapters lack',
      txt(`${times(3, (n) => `Chapter ${n} Rain|x!/12`).join('|')}|${STORY}`),
      SAME,
    ],
    [
      'is not another list before the chapters',
      txt(`Prologue|y|Step 1|Step 2|z/12|${STORY}`),
      `Prologue=yz|${SAME}`,
    ],
    [
      'is not a prologue’s short sections',
      txt('Prologue|I|x/12|II|y/12|III|z/12|I|a*2|II|b*2|III|c*2'),
      'Prologue=xyz|I=a|II=b|III=c',
    ],

    [
      'does not take the story after it',
      txt(`Chapter 1|Chapter 2|Chapter 3|z|${STORY}`),
      `冒頭=z|${SAME}`,
    ],
    ['nor when it is unnumbered', txt('Contents|Rain|Sun|a|b'), 'part=ab'],
    [
      'may stand on one line',
      txt('ACT I ACT II|Preface|x|ACT I|a*2|ACT II|b*2'),
      'ACT I=a|ACT II=b',
    ],
    [
      'may name a prologue',
      txt(
        `Contents|Prologue|Home again.|Chapter 1|Chapter 2|Chapter 3|Prologue|z|${STORY}`,
      ),
      `Prologue=z|${SAME}`,
    ],
    [
      'is not a list in the prologue',
      txt(`Prologue|y|1. Eggs|2. Milk|z|${STORY}`),
      `Prologue=yz|${SAME}`,
    ],
  ])('%s', gives)
})

it('keeps a sentence that is set as a heading, and drops sub-headings', async () => {
  const file = epub(
    '# Chapter 1|## Now this is the tale.|He came.|### Noon|II|She left.|Room 101|Two.',
  )
  expect(await textOf(file)).toBe(
    'Now this is the tale.\nHe came.\nShe left.\nRoom 101\nTwo.',
  )
})
