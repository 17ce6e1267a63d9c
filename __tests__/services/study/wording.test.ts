import {
  bookCopy,
  chapterLabel,
  describeDistance,
  describeGoal,
} from '@/constants/copy/book'
import { measureCoverage } from '@/services/study/coverage'

import { readerWith, totalsOf } from '../../support/words'

const measure = (counts) => measureCoverage(totalsOf(counts), readerWith(), 95)

it.each([
  ['I', '第I章'],
  ['XLIV.', '第XLIV章'],
  ['12', '第12章'],
  ['Book Two / III', 'Book Two / 第III章'],
  ['Chapter I', 'Chapter I'],
  ['I. A Scandal in Bohemia', 'I. A Scandal in Bohemia'],
  ['CIVIL', 'CIVIL'],
  ['1805', '1805'],
])('shows the heading %j as %j', (title, label) => {
  expect(chapterLabel(title)).toBe(label)
})

it('says what a coverage means', () => {
  expect(bookCopy.coverageMeaning(measure({ the: 90, wick: 10 }), 95)).toMatch(
    /約10語に1語.*95%なら20語に1語/,
  )
  expect(bookCopy.unknownRate(100)).toBe('知らない単語はなし')
})

it.each([
  [{ the: 90, lantern: 6, wick: 4 }, '目標の95%まであと1語'],
  [
    { the: 96, lantern: 1, wick: 1, gorse: 1, ember: 1 },
    '目標達成・98%まであと2語',
  ],
  [{ the: 96, lantern: 1, brillig: 3 }, '目標達成・辞書にある語では97.0%まで'],
  [{ the: 98, lantern: 2 }, '目標達成'],
])('gives the next goal for %j', (counts, text) => {
  expect(describeGoal(measure(counts), 95)).toBe(text)
})

it.each([
  [{ the: 90, brillig: 10 }, /目標には届きません$/],
  [{ the: 80, lantern: 10, brillig: 10 }, /届きません（あと1語で90.0%）$/],
])('says that the target is out of reach for %j', (counts, text) => {
  expect(describeDistance(measure(counts))).toMatch(text)
})
