import { speak } from 'expo-speech'

import { sayHeadword } from '@/services/device/speech'

it("says the headword alone, in the system's audio session", async () => {
  await sayHeadword({ lemma: 'want (lack)' })
  expect(speak.mock.calls).toEqual([
    ['want', { language: 'en-US', useApplicationAudioSession: false }],
  ])
})
