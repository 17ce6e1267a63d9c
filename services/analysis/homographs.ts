import { chooseReading } from '@/services/grammar/roles'

import { lemmaIdOf } from './lemma-table'
import type { WordStream } from './word-stream'

/** The id of the lemma that a shared form has here: by its neighbours, then by frequency. */
export const chooseLemma = (stream: WordStream, position: number) =>
  lemmaIdOf(
    stream.lemmas,
    chooseReading(stream, position, true).rank,
    stream.dictionary,
  )
