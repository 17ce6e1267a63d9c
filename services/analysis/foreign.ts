import { isGrammarWord } from './capitals'
import { FOREIGN, rankAt } from './lemma-table'
import { wordSet } from './word-lists'
import { type Form, formAt, HYPHEN, type WordStream } from './word-stream'

/** Common in French, German, Italian, Spanish or Latin, and all but unknown in English. */
const SURE = wordSet(
  'je tu il elle nous vous ils elles le les une du au aux et est sont suis etes etre avez avons ont ne pas que qui quoi ce cet cette ces mes ses notre votre leur toi lui dans sur avec chez mais donc oui tres bien toute tous rien comme bon bonne cher chere ami amie dieu foi tante enfant petit fait faire faut dit ' +
    'das ein eine einen einem und ist sind nicht ich sie wir ihr mein meine dein zu zum auf aus auch aber nein sehr wie noch nur doch mich dich gott ' +
    'gli che della mio mia sono una piu el por muy esta pero ' +
    'sed ut quod quam sunt nec hoc nihil deus',
)
/** As common there, but English or its dialects have them too. */
const DOUBTFUL = wordSet(
  'la un des de en mon ma ton ta sa se te moi si non par pour sans sous tout comment mal mere pere belle beau petite coup faux carte ' +
    'der dem mit von di da del con los las mi ad ex pro cum sic bona sine sang',
)
/** A foreign phrase may run through these, but they are no sign of one. */
const SHARED = wordSet(
  'a an as on in me or son car plus point place so was war man will also am die hat no come',
)
/** The word after one of these belongs to its phrase. */
const LEADING = wordSet(
  'le la les un une du des de au aux en mon ma ton ta sa mes ses notre votre leur ce cet cette ces je tu il elle nous vous ne très bon petit das ein eine mein meine ich el los una',
)
/** Borrowed phrases with no sure word in them. */
const BORROWED = new Set(
  'par excellence,carte blanche,coup de,tour de,de force,de main,de combat,de trop,de luxe,de facto,en route,en masse,en passant,sang froid,beau monde,bona fide,sine die,pro tem,pro rata,ad lib,ad infinitum,ex officio,tout court,tout ensemble'.split(
    ',',
  ),
)
/** C’est, l’amour, qu’il. */
const ELIDED = /^(?:[cjlns]|qu)'[aeiouh]./
const ACCENT = /[À-ɏ]/
const LAST_PLAIN_RANK = 1000
/** Words looked at on each side, which bounds the work in text with no stops. */
const REACH = 8

export const isElided = (spelling: string) =>
  (spelling[1] === "'" || spelling[2] === "'") && ELIDED.test(spelling)

const isSure = ({ spelling, clitic, rank }: Form) =>
  (clitic === '' && SURE.has(spelling)) ||
  (rank === undefined && isElided(spelling))

export const FOREIGN_SPELLINGS = [...SURE, ...DOUBTFUL]

/** Whether the company of this word is worth a look. */
export const mayBeForeign = (form: Form) =>
  DOUBTFUL.has(form.spelling) || isSure(form)

const isAccented = ({ written }: Form) => ACCENT.test(written)

const looksForeign = (form: Form) =>
  form.mayBeForeign ||
  (!form.capitalised && (form.rank === undefined || isAccented(form)))

const pairAt = (stream: WordStream, position: number) =>
  stream.gaps[position + 1] <= HYPHEN &&
  BORROWED.has(
    `${formAt(stream, position).spelling} ${formAt(stream, position + 1).spelling}`,
  )

/** Whether the word is bound to a foreign word beside it. */
const isLed = (stream: WordStream, position: number) =>
  pairAt(stream, position) ||
  (stream.gaps[position] <= HYPHEN &&
    LEADING.has(formAt(stream, position - 1).written.toLowerCase()) &&
    !isGrammarWord(formAt(stream, position), stream)) ||
  (position > 0 && pairAt(stream, position - 1))

function isPlainEnglish(stream: WordStream, position: number) {
  const form = formAt(stream, position)
  return (
    form.rank !== undefined &&
    form.rank <= LAST_PLAIN_RANK &&
    !SHARED.has(form.spelling) &&
    !looksForeign(form) &&
    !isLed(stream, position)
  )
}

/** An unrecognised word stays what it is, since it is never taught. */
function markForeign(stream: WordStream, from: number, to: number) {
  for (let position = from; position < to; position++)
    if (rankAt(stream, position) > 0) stream.lemmaIds[position] = FOREIGN
}

/**
 * Marks the foreign phrase around a word that `mayBeForeign`, if there is one.
 * Returns the last position that this has settled.
 */
export function markPhraseAround(stream: WordStream, position: number) {
  const { gaps } = stream
  let first = position
  let last = position
  while (
    position - first < REACH &&
    gaps[first] <= HYPHEN &&
    !isPlainEnglish(stream, first - 1)
  )
    first--
  while (
    last - position < REACH &&
    gaps[last + 1] <= HYPHEN &&
    !isPlainEnglish(stream, last + 1)
  )
    last++

  let signs = 0
  let isProven = false
  for (let at = first; at <= last; at++) {
    const form = formAt(stream, at)
    if (looksForeign(form)) signs++
    isProven ||=
      pairAt(stream, at) ||
      (looksForeign(form) && (isSure(form) || isAccented(form)))
  }
  if (!isProven) return position

  // Inside an English clause, the words at the edges may be English too.
  const isWholeClause = gaps[first] > HYPHEN && !(gaps[last + 1] <= HYPHEN)
  if (!isWholeClause || signs < 2) {
    const belongs = (at: number) =>
      looksForeign(formAt(stream, at)) || isLed(stream, at)
    while (!belongs(first)) first++
    while (!belongs(last)) last--
  }
  markForeign(stream, first, last + 1)
  return last
}

/** Marks the words within `spans`: start, end, start, end… in a chapter's text. */
export function markSpans(
  stream: WordStream,
  chapterIndex: number,
  spans: number[],
) {
  const { offsets, chapterStarts } = stream
  const end = chapterStarts[chapterIndex + 1]
  let position = chapterStarts[chapterIndex]
  for (let i = 0; i < spans.length; i += 2) {
    while (position < end && offsets[position] < spans[i]) position++
    const from = position
    while (position < end && offsets[position] < spans[i + 1]) position++
    markForeign(stream, from, position)
  }
}
