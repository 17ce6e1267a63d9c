/** What a noun can stand for. Pronouns and names are persons. */
export const NOUN_CLASSES = [
  'person',
  'animal',
  'body',
  'food',
  'plant',
  'clothes',
  'vehicle',
  'place',
  'thing',
  'substance',
  'time',
  'money',
  'feeling',
  'speech',
  'idea',
  'act',
] as const

export type NounClass = (typeof NOUN_CLASSES)[number]

export const classBit = (nounClass: NounClass) =>
  1 << NOUN_CLASSES.indexOf(nounClass)

/** The cues that are written after a plus sign; docs/dictionary.md explains each. */
export const CONSTRUCTIONS = [
  'obj',
  'noobj',
  'to',
  'that',
  'ing',
  'self',
  'passive',
  'quote',
  'neg',
  'plural',
  'a',
  'bare',
  'poss',
  'num',
  'attr',
  'pred',
  'adj',
  'end',
  'cap',
  'old',
  'modern',
] as const

export type Construction = (typeof CONSTRUCTIONS)[number]
