import { createStore } from 'zustand'

import { save } from '@/controllers/storage'
import { logError } from '@/services/error-log'
import type { Change, Database } from '@/services/storage/database'
import type { StoreName } from '@/services/storage/disk'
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

export const wordChange = (value: Word): Change => ({
  store: 'words',
  key: value.lemma,
  value,
})

/** A word's kept sentence goes with it. */
async function removalOf(database: Database, key: string): Promise<Change[]> {
  const isKept = (await database.disk.read('kept-sentences', key)) !== undefined
  const stores: StoreName[] = isKept ? ['words', 'kept-sentences'] : ['words']
  return stores.map((store) => ({ store, key, value: undefined }))
}

/** Stores or removes a word, together with whatever else the action changes. */
export async function commitWord(
  database: Database,
  lemma: string,
  word: Word | undefined,
  along: { profile?: Profile; changes?: Change[] } = {},
) {
  const { profile, changes = [] } = along
  await database.commit([
    ...(word ? [wordChange(word)] : await removalOf(database, lemma)),
    ...(profile ? [profileChange(profile)] : []),
    ...changes,
  ])
  const { words } = vocabularyStore.getState()
  if (word) words.set(lemma, word)
  else words.delete(lemma)
  vocabularyStore.setState({ words })
  if (profile) showProfile(profile)
}

export function showWords(changed: Word[]) {
  const { words } = vocabularyStore.getState()
  changed.forEach((word) => words.set(word.lemma, word))
  vocabularyStore.setState({ words })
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
    save(async (database) => {
      await commitWord(database, lemma, undefined)
      await database.disk
        .eraseRemoved()
        .catch((error: unknown) => logError('erase a kept sentence', error))
    }),
}
