import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

import { commonCopy } from '@/constants/copy/common'
import { storageCopy } from '@/constants/copy/storage'
import type { Saved } from '@/controllers/storage'

export function announce({ title, body }: { title: string; body?: string }) {
  Toast.show({ text1: title, text2: body })
  AccessibilityInfo.announceForAccessibility(title)
}

const SAVE_FAILURES = {
  'write-failed': commonCopy.saveFailed,
  unexpected: storageCopy.unexpected,
}

/** Every write from a screen goes through this, so that no failure passes unseen. */
export async function reported<Value>(saving: Saved<Value>) {
  const saved = await saving
  if (!saved.ok) announce(SAVE_FAILURES[saved.failure])
  return saved
}
