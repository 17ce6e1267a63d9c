import { useState } from 'react'

import { settingsCopy } from '@/constants/copy/settings'
import { deletionActions } from '@/controllers/deletion'
import {
  profileActions,
  profileStore,
} from '@/controllers/stores/profile.store'
import { clearCachedFiles } from '@/services/device/files'
import { cancelReminder } from '@/services/device/reminder'
import type { Profile } from '@/services/storage/records'
import { reported } from '@/utils/toast.helpers'

import { useConfirmation } from './use-confirmation'
import { useFocusedStore } from './use-focused-store'

const update = (fields: Partial<Profile>) =>
  reported(profileActions.update(fields))

async function deleteEverything() {
  if (!(await reported(deletionActions.deleteEverything())).ok) return
  await cancelReminder()
  clearCachedFiles()
}

export function useSettings() {
  const [choosingBand, setChoosingBand] = useState(false)
  const { question, ask } = useConfirmation()
  return {
    profile: useFocusedStore(profileStore),
    update,
    choosingBand,
    setChoosingBand,
    async chooseBand(levelRank: number) {
      if ((await update({ levelRank })).ok) setChoosingBand(false)
    },
    question,
    askToDeleteEverything: () =>
      ask({
        ...settingsCopy.deleteAllWarning,
        destructive: true,
        onConfirm: deleteEverything,
      }),
  }
}
