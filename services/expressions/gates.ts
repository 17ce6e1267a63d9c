import type { Form } from '@/services/analysis/word-stream'
import {
  AUXILIARY,
  KIND_NAMES,
  NAME_KIND,
  PREPOSITION,
  STOP_KIND,
  TRAITS,
} from '@/services/grammar/word-kinds'

/**
 * A gate is the set of kinds that can stand in one place of a pattern. Most
 * tries fail at the lead or beside it, and its gates say so for next to nothing.
 * It is an index of a list of numbers, from which each 32 kinds have one.
 */
export type Gate = number

/** It admits every kind, so it need not be asked. */
export const OPEN_GATE = 0

export const GATE_LENGTH = Math.ceil(KIND_NAMES.length / 32)

/** Punctuation, or the edge of the sentence. */
export const EDGE = STOP_KIND
/** Every gate admits a word whose kind does not say what it can match. */
export const UNTOLD = NAME_KIND

/** Will and May are auxiliaries by kind, yet open a noun phrase as names. */
export const kindAtGates = (form: Form) =>
  form.place === 0 ||
  form.clitic !== '' ||
  form.contraction !== '' ||
  ((form.capitalised || form.mayBeNamePart) &&
    TRAITS[form.kind] & (PREPOSITION | AUXILIARY))
    ? UNTOLD
    : form.kind

export const admits = (gates: number[], gate: Gate, kind: number) =>
  ((gates[gate + (kind >> 5)] >> kind) & 1) === 1
