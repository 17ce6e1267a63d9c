import { speak, stop } from 'expo-speech'

import { type DictionaryEntry, headwordOf } from '@/services/dictionary/entry'

/** Takes an entry, not text: a voice may be a network service, and book text stays here. */
export async function sayHeadword({ lemma }: DictionaryEntry) {
  await stop()
  speak(headwordOf(lemma), {
    language: 'en-US',
    // The app's session obeys iOS's silent switch, and stops the reader's music.
    useApplicationAudioSession: false,
  })
}
