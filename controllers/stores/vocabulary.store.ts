import { createStore } from 'zustand'

import { save } from '@/controllers/storage'
import type { Change, Database } from '@/services/storage/database'
import { type Profile, type Word, WordSchema } from '@/services/storage/records'
import { asKnown, asReset } from '@/services/study/word-states'

import { profileChange, showProfile } from './profile.store'

/** The Map is changed in place, since copying it would slow each tap; the state object is new each time. */
export const vocabularyStore = createStore(() => ({
  words: new Map<string, Word>(),
}))

export const findWord = (lemma: string) =>
  vocabularyStore.getState().words.get(lemma)

export const loadVocabulary = async (database: Database) =>
  vocabularyStore.setState({
    words: await database.getAll('words', WordSchema),
  })

/** Stores or removes a word, together with whatever else the action changes. */
export async function commitWord(
  database: Database,
  lemma: string,
  word: Word | undefined,
  along: { profile?: Profile; changes?: Change[] } = {},
) {
  const { profile, changes = [] } = along
  await database.commit([
    { store: 'words', key: lemma, value: word },
    ...(profile ? [profileChange(profile)] : []),
    ...changes,
  ])
  const { words } = vocabularyStore.getState()
  if (word) words.set(lemma, word)
  else words.delete(lemma)
  vocabularyStore.setState({ words })
  if (profile) showProfile(profile)
}

const revise = (lemma: string, revised: (word: Word) => Word) =>
  save(async (database) => {
    const word = findWord(lemma)
    if (word) await commitWord(database, lemma, revised(word))
  })

export const wordActions = {
  reset: (lemma: string) => revise(lemma, asReset),
  markKnown: (lemma: string) => revise(lemma, asKnown),
  remove: (lemma: string) =>
    save((database) =>
      commitWord(database, lemma, undefined, {
        changes: [{ store: 'kept-sentences', key: lemma, value: undefined }],
      }),
    ),
}
