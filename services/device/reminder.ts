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

/** Replaces the daily reminder. `time` is HH:mm. Only the reader's own tap may `ask`. */
export async function scheduleReminder(
  time: string,
  ask: boolean,
): Promise<Outcome<void, 'denied' | 'needs-phone' | 'failed'>> {
  try {
    // Android 13 shows no permission prompt until a channel exists.
    if (Platform.OS === 'android')
      await Notifications.setNotificationChannelAsync(REMINDER_ID, {
        name: settingsCopy.reminder,
        importance: Notifications.AndroidImportance.DEFAULT,
      })
    const permission = await (ask
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync())
    if (!permission.granted) return fail('denied')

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
