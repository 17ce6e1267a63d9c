import { useState } from 'react'
import { useStore } from 'zustand'

import { settingsCopy } from '@/constants/copy/settings'
import {
  profileActions,
  profileStore,
} from '@/controllers/stores/profile.store'
import { cancelReminder, scheduleReminder } from '@/services/device/reminder'
import { announce, reported } from '@/utils/toast.helpers'

const DEFAULT_TIME = '20:00'

async function turnOff() {
  const saved = await reported(
    profileActions.update({ reminderTime: undefined }),
  )
  if (saved.ok) await cancelReminder()
}

async function schedule(time: string, isTapped: boolean) {
  const scheduled = await scheduleReminder(time, isTapped)
  if (scheduled.ok) return true
  announce(settingsCopy.reminderFailures[scheduled.failure])
  // A passing fault at launch must not cost the reader their setting.
  if (isTapped || scheduled.failure !== 'failed') await turnOff()
  return false
}

/** Makes the phone match the profile, which a backup restores without its notification. */
export async function restoreReminder() {
  const { reminderTime } = profileStore.getState()
  if (reminderTime !== undefined) await schedule(reminderTime, false)
}

async function turnOn(reminderTime: string) {
  if (!(await schedule(reminderTime, true))) return
  const saved = await reported(profileActions.update({ reminderTime }))
  if (saved.ok) return
  await cancelReminder()
  await restoreReminder()
}

export function useReminder() {
  const saved = useStore(profileStore, ({ reminderTime }) => reminderTime)
  const [picked, setPicked] = useState(saved ?? DEFAULT_TIME)
  const on = saved !== undefined
  return {
    on,
    time: saved ?? picked,
    toggle: () => (on ? turnOff() : turnOn(picked)),
    async setTime(time: string) {
      setPicked(time)
      if (on) await turnOn(time)
    },
  }
}
