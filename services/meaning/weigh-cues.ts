import { type WordStream } from '@/services/analysis/word-stream'
import {
  classBit,
  type Construction,
  type NounClass,
} from '@/services/dictionary/sense-cues'
import {
  nounClassesAt,
  NOWHERE,
  runsOn,
  subjectOf,
} from '@/services/grammar/phrases'

import {
  CONSTRUCTION_CUES,
  followersOf,
  openerOf,
  partnerOf,
  type Use,
} from './constructions'

/** What each kind of cue adds to a sense's log-odds. */
const WEIGHTS = {
  partner: 3.2,
  beside: 2.6,
  classHolds: 1.7,
  classFails: -0.6,
}
/** For a word elsewhere in the sentence: up to this many words away, this much. */
const BY_DISTANCE = [
  [3, 2.4],
  [8, 1.7],
  [20, 1],
  [Infinity, 0.5],
]
/** Cues overlap, so each further one counts for less. */
const FURTHER_CUE = 0.5

/** A cue's word by its place, which for a headword is its lemma's id too. */
const placeOf = ({ stream }: Use, word: string) =>
  stream.dictionary.placeOf(word) || NaN

const isWord = (stream: WordStream, position: number, place: number) =>
  (stream.lemmaIds[position] === place && place <= stream.dictionary.size) ||
  stream.forms[stream.formIds[position]].place === place

function weighWord(use: Use, word: number) {
  const { stream, first, last } = use
  let nearest = Infinity
  for (let at = 0; at < stream.lemmaIds.length; at++) {
    if (at === first || at === last || !isWord(stream, at, word)) continue
    if (at === partnerOf(use)) return WEIGHTS.partner
    nearest = Math.min(nearest, Math.abs(at < first ? first - at : at - last))
  }
  return nearest === Infinity
    ? 0
    : (BY_DISTANCE.find(([reach]) => nearest <= reach)?.[1] ?? 0)
}

function standsBefore(use: Use, word: number) {
  const { stream, first } = use
  const opener = openerOf(use)
  const from = opener === NOWHERE ? first : opener
  for (let at = first; at >= from && runsOn(stream, at); at--)
    if (isWord(stream, at - 1, word)) return true
  return false
}

function weighCue(use: Use, cue: string) {
  const word = cue.slice(1)
  if (cue[0] === '+') {
    const [holds, ifSo, ifNot] = CONSTRUCTION_CUES[word as Construction]
    return holds(use) ? ifSo : ifNot
  }
  if (cue[0] !== '<' && cue[0] !== '>') return weighWord(use, placeOf(use, cue))
  const holds = (word === 'on' ? [word, 'upon'] : [word])
    .map((own) => placeOf(use, own))
    .some((place) =>
      cue[0] === '<'
        ? standsBefore(use, place)
        : followersOf(use).some((at) => isWord(use.stream, at, place)),
    )
  return holds ? WEIGHTS.beside : 0
}

/** A sense's classes for one noun are alternatives, so they are weighed as one cue. */
function weighClasses({ stream }: Use, wanted: number, noun: number) {
  const classes = noun === NOWHERE ? 0 : nounClassesAt(stream, noun)
  if (classes === 0) return 0
  return classes & wanted ? WEIGHTS.classHolds : WEIGHTS.classFails
}

/** What the sentence adds to the log-odds of a sense with these cues. */
export function weighCues(use: Use, cues: string[]) {
  const supports: number[] = []
  let doubt = 0
  function add(weight: number) {
    if (weight > 0) supports.push(weight)
    else doubt = Math.min(doubt, weight)
  }

  let ofPartner = 0
  let ofSubject = 0
  for (const cue of cues) {
    if (cue[0] === '@') ofPartner |= classBit(cue.slice(1) as NounClass)
    else if (cue[1] === '@') ofSubject |= classBit(cue.slice(2) as NounClass)
    else add(weighCue(use, cue))
  }
  if (ofPartner) add(weighClasses(use, ofPartner, partnerOf(use)))
  if (ofSubject)
    add(weighClasses(use, ofSubject, subjectOf(use.stream, use.first)))

  if (supports.length === 0) return doubt
  // A sense's cues are alternatives too, so one that fails matters less beside one that holds.
  return supports
    .sort((a, b) => b - a)
    .reduce(
      (sum, weight, index) => sum + weight * FURTHER_CUE ** index,
      doubt * FURTHER_CUE,
    )
}
