import { nameOf } from '@/services/formats/structure/named-heading'
import {
  countsOn,
  parseNumberedHeading,
} from '@/services/formats/structure/numbered-heading'

it.each([
  ['第12章', 12],
  ['第十二章', 12],
  ['II THE FORD.', 2],
  ['Chapter the Last', 999],
  ['3.5 miles', undefined],
  [`Chapter 1: ${'Rain '.repeat(70)}`, undefined],
])('reads the number of "%s"', (line, number) => {
  expect(parseNumberedHeading(line)?.number).toBe(number)
})

it('counts on from any chapter to the last', () => {
  const [ninth, last] = ['Chapter 9', 'Chapter the Last'].map(
    parseNumberedHeading,
  )
  expect([countsOn(ninth, last), countsOn(last, ninth)]).toEqual([true, false])
})

it.each([
  ['A Sneak Peek at Hail', 'preview'],
  ['The Teaser', undefined],
  ['Answer Key', 'apparatus'],
  ['Excerpt from Hail', 'preface'],
  ['Table of Contents', 'page'],
  ['Introduction', 'essay'],
  ['A Note on the Door', 'phrase'],
  ['Side Story: The Baker', 'story'],
  [`${'He ran. '.repeat(20)}She took a sneak peek at it.`, undefined],
])('names "%s"', (line, name) => {
  expect(nameOf(line)).toBe(name)
})
