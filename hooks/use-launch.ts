import Feather from '@expo/vector-icons/Feather'
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular'
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold'
import { useFonts } from 'expo-font'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'

import type { Question } from '@/components/ui/confirm-dialog'
import { commonCopy, troubleCopy } from '@/constants/copy/common'
import { storageCopy } from '@/constants/copy/storage'
import { launchActions, launchStore } from '@/controllers/launch'
import { profileStore } from '@/controllers/stores/profile.store'
import { openDisk } from '@/services/device/disk'
import { keepError, logUncaughtErrors } from '@/services/device/error-file'
import { clearLeftoverCopies } from '@/services/device/files'
import { newId } from '@/services/device/ids'
import { keepErrorsWith, logError } from '@/services/error-log'

import { useRunningClock } from './use-clock'
import { restoreReminder } from './use-reminder'

const FONTS = {
  Lora: Lora_400Regular,
  LoraSemiBold: Lora_600SemiBold,
  ...Feather.font,
}

keepErrorsWith(keepError)
logUncaughtErrors()
void preventAutoHideAsync()

async function launch() {
  try {
    // Before any screen shows, or it could take the copy of a file just picked.
    clearLeftoverCopies()
  } catch (error) {
    logError('clear the cache', error)
  }
  await launchActions.open(openDisk, newId)
  await restoreReminder()
}

const LOSS_REPORT: Question = {
  ...storageCopy.lostChanges,
  confirm: commonCopy.close,
  onConfirm: launchActions.dismissLoss,
}

const reportDamage = (count: number): Question => ({
  title: troubleCopy.damaged.title,
  body: troubleCopy.damaged.body(count),
  confirm: commonCopy.close,
  onConfirm: launchActions.dismissDamage,
})

export function useLaunch() {
  const [fontsLoaded, fontError] = useFonts(FONTS)
  const { status, damagedRecords, lostChanges } = useStore(launchStore)
  const levelRank = useStore(profileStore, (profile) => profile.levelRank)
  const waiting = status === 'opening' || !(fontsLoaded || fontError)

  useRunningClock()
  useEffect(() => {
    // The layout mounts again after a crash, with the data already open.
    if (launchStore.getState().status !== 'ready') void launch()
  }, [])
  useEffect(() => {
    if (!waiting) hide()
  }, [waiting])
  useEffect(() => {
    const leaving = AppState.addEventListener('change', (state) => {
      if (state === 'background') void launchActions.secure()
    })
    return () => leaving.remove()
  }, [])

  return {
    status: waiting ? ('opening' as const) : status,
    onboarded: levelRank !== undefined,
    damage:
      damagedRecords > 0
        ? reportDamage(damagedRecords)
        : lostChanges && LOSS_REPORT,
    retry: launch,
  }
}

export const useCrashLog = (error: Error) =>
  useEffect(() => logError('draw a screen', error), [error])
