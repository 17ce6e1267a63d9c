// What a section's own words say of it, whatever its heading.
import type { Block } from '@/services/formats/draft'
import { sizeOf, sum } from '@/services/formats/structure/measure'
import { parseNumberedHeading } from '@/services/formats/structure/numbered-heading'
import {
  countWords,
  isListItem,
  isNotice,
  isProse,
  isRunningProse,
} from '@/services/formats/text/shape'

/** A word for a person, or the close of a speech. */
const PEOPLE =
  /\b(?:I|[Hh]e|[Ss]he|[Ww]e|[Tt]hey|him|his|her|my|them|their)\b|[,?!]['"’”]/
const SPEECH =
  /[,?!]['"’”] (?:\w+ ){0,3}(?:said|asked|cried|answered|replied)\b/
/** Essays have people in them too, but seldom dialogue. */
const PEOPLE_PER_SPEECH = 4
const BOOK_TALK =
  /\b(?:authors?|writ(?:ers?|ten|ing)|wrote|readers?|editors?|novel\w*|e?-?books?|e-?text|volumes?|stor(?:y|ies)|tales?|poems?|chapters?|characters?|editions?|publi(?:sh|cat)\w+|litera\w+|critic\w*|thanks? (?!you)|indebted|trans(?:lat|crib)\w+)\b/i
const TALE = /\b(?:story|tale)\b/i
/** "To my mother", but not "To Mira it was home". */
const DEDICATION =
  /^(?:To|For) (?:my |the memory |[A-Z])(?!.*\b(?:I|s?he|was)\b)/
/** Prefaces have up to nine words for people to each one for books. Stories have dozens. */
const PEOPLE_PER_BOOK_WORD = 10
/** Essays use such a word every few lines, and stories every few pages. */
const CHARACTERS_PER_BOOK_WORD = 1_000
/** A mention or two proves nothing. */
const CHANCE_WORDS = 2
/** Stories name a person every line or two. One chapter in 500 has fewer than this. */
const CHARACTERS_PER_PERSON = 300
/** A list that was wrapped into one paragraph still has its page numbers. */
const PAGE_NUMBER = / \d+ ['"‘“]?[A-Z]/
const WORDS_PER_PAGE_NUMBER = 20
const ATTRIBUTED = /[.!?]['"’”] ?(?:--|—) ?[A-Z][^"”]{0,80}$/
const JAPANESE_TO_ENGLISH = 3

export const isItem = (block: Block) =>
  block.isListItem || isListItem(block.text)

/** An item, a notice, a dedication, an epigraph, or headings, which have few words in lower case. */
const isEntry = (block: Block) =>
  isItem(block) ||
  parseNumberedHeading(block.text) ||
  isNotice(block.text) ||
  DEDICATION.test(block.text) ||
  ATTRIBUTED.test(block.text) ||
  count([block], PAGE_NUMBER) >
    1 + countWords(block.text) / WORDS_PER_PAGE_NUMBER ||
  block.text.split(/ [a-z]/).length - 1 < countWords(block.text) / 2

export const isSentence = (block: Block) =>
  !block.aside && isProse(block.text) && !isEntry(block)

/** A sentence, unless it speaks more of books than of people, as an imprint's do. */
export const mayOpenStory = (block: Block) =>
  isSentence(block) && count([block], BOOK_TALK) <= count([block], PEOPLE)

const count = (blocks: Block[], words: RegExp) =>
  sum(
    blocks
      .filter(({ aside }) => !aside)
      .map(({ text }) => text.split(words).length - 1),
  )

export const isJapanese = (blocks: Block[]) =>
  sum(
    blocks
      .filter(({ aside }) => aside === 'japanese')
      .map(({ text }) => text.length),
  ) >
  sizeOf(blocks) * JAPANESE_TO_ENGLISH

export const isList = (blocks: Block[]) =>
  sizeOf(blocks.filter(isEntry)) >= sizeOf(blocks) / 2

/** The most words about books that a story of this size and cast has. */
const allowance = (blocks: Block[]) =>
  Math.max(
    sizeOf(blocks) / CHARACTERS_PER_BOOK_WORD,
    count(blocks, PEOPLE) / PEOPLE_PER_BOOK_WORD,
  )

/** It is sentences about people, with next to no talk of books. */
export const narrates = (blocks: Block[]) =>
  sizeOf(blocks.filter(isSentence)) > sizeOf(blocks) / 2 &&
  count(blocks, PEOPLE) + count(blocks, SPEECH) * PEOPLE_PER_SPEECH >
    Math.max(1, sizeOf(blocks) / CHARACTERS_PER_PERSON) &&
  count(blocks, BOOK_TALK) <= allowance(blocks)

/** It is a list, or it talks about books. Under no heading, "our tale" may be the narrator's. */
export const readsAsMatter = (blocks: Block[], title?: string) =>
  isList(blocks) ||
  count(blocks, BOOK_TALK) -
    (title === '' ? Math.min(CHANCE_WORDS, count(blocks, TALE)) : 0) >
    Math.max(CHANCE_WORDS, allowance(blocks))

/** It opens with a sentence, not a new title, and does not read as matter. */
export const goesOn = (blocks: Block[]) =>
  blocks.slice(0, 1).some(isSentence) && !readsAsMatter(blocks, '')

export const asksQuestions = (blocks: Block[]) =>
  blocks.some((block) => block.text.endsWith('?') && isItem(block))

export const isExercise = (blocks: Block[]) =>
  asksQuestions(blocks) &&
  isList(blocks) &&
  !blocks.some(({ text }) => isRunningProse(text))
