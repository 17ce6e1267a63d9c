import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { settingsCopy } from '@/constants/copy/settings'
import { logError } from '@/services/error-log'
import { fail, type Outcome, succeed } from '@/services/outcome'

const REMINDER_ID = 'daily-review'

// Without a handler, a reminder that fires while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
})

/**
 * A phone that was restored from a backup has never been asked. Android 13 calls
 * that 'denied' too, so only `canAskAgain` tells the two apart.
 */
async function isPermitted(isTapped: boolean) {
  if (!isTapped) {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
    if (granted || !canAskAgain) return granted
  }
  return (await Notifications.requestPermissionsAsync()).granted
}

/** Replaces the daily reminder, at the reader's tap or at launch. `time` is HH:mm. */
export async function scheduleReminder(
  time: string,
  isTapped: boolean,
): Promise<Outcome<void, 'denied' | 'needs-phone' | 'failed'>> {
  try {
    // Android 13 shows no permission prompt until a channel exists.
    if (Platform.OS === 'android')
      await Notifications.setNotificationChannelAsync(REMINDER_ID, {
        name: settingsCopy.reminder,
        importance: Notifications.AndroidImportance.DEFAULT,
      })
    if (!(await isPermitted(isTapped))) return fail('denied')

    const [hour, minute] = time.split(':').map(Number)
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: settingsCopy.notification,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER_ID,
        hour,
        minute,
      },
    })
    return succeed(undefined)
  } catch (error) {
    logError('schedule the reminder', error)
    return fail('failed')
  }
}

export const cancelReminder = () =>
  Notifications.cancelAllScheduledNotificationsAsync()
