import Feather from '@expo/vector-icons/Feather'
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular'
import { Lora_600SemiBold } from '@expo-google-fonts/lora/600SemiBold'
import { useFonts } from 'expo-font'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { useEffect } from 'react'
import { useStore } from 'zustand'

import type { Question } from '@/components/ui/confirm-dialog'
import { commonCopy, troubleCopy } from '@/constants/copy/common'
import { launchActions, launchStore } from '@/controllers/launch'
import { profileStore } from '@/controllers/stores/profile.store'
import { openDisk } from '@/services/device/disk'
import { keepError } from '@/services/device/error-file'
import { clearCachedFiles } from '@/services/device/files'
import { newId } from '@/services/device/ids'
import { keepErrorsWith } from '@/services/error-log'

import { useRunningClock } from './use-clock'
import { restoreReminder } from './use-reminder'

const FONTS = {
  Lora: Lora_400Regular,
  LoraSemiBold: Lora_600SemiBold,
  ...Feather.font,
}

keepErrorsWith(keepError)
void preventAutoHideAsync()

async function launch() {
  await launchActions.open(openDisk, newId)
  await restoreReminder()
  clearCachedFiles()
}

const reportDamage = (count: number): Question => ({
  title: troubleCopy.damaged.title,
  body: troubleCopy.damaged.body(count),
  confirm: commonCopy.close,
  onConfirm: launchActions.dismissDamage,
})

export function useLaunch() {
  const [fontsLoaded, fontError] = useFonts(FONTS)
  const { status, damagedRecords } = useStore(launchStore)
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

  return {
    status: waiting ? ('opening' as const) : status,
    onboarded: levelRank !== undefined,
    damage: damagedRecords > 0 ? reportDamage(damagedRecords) : undefined,
    retry: launch,
  }
}
