import { speak, stop } from 'expo-speech'

import type { DictionaryEntry } from '@/services/dictionary/entry'

/** Takes an entry, not text: a voice may be a network service, and book text stays here. */
export async function sayHeadword({ lemma }: DictionaryEntry) {
  await stop()
  speak(lemma, { language: 'en-US' })
}
