import { act, renderHook, waitFor } from '@testing-library/react-native'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import * as Notifications from 'expo-notifications'
import { AppState } from 'react-native'

import { storage } from '@/controllers/storage'
import { importStore } from '@/controllers/stores/import.store'
import { profileStore } from '@/controllers/stores/profile.store'
import { useImport } from '@/hooks/use-import'
import { useLaunch } from '@/hooks/use-launch'
import { restoreReminder } from '@/hooks/use-reminder'

import { install, settled } from '../support/running-app'

beforeEach(async () => {
  jest.clearAllMocks()
  jest.spyOn(console, 'warn').mockReturnValue()
  await install({ reminderTime: '20:00' })
})

it('secures the stores on going to the background', async () => {
  const secure = jest.spyOn(storage().database.disk, 'secure')
  const listen = jest.spyOn(AppState, 'addEventListener')
  renderHook(useLaunch)
  for (const [state, times] of [
    ['inactive', 0],
    ['background', 1],
  ]) {
    await act(() => {
      for (const [, listener] of listen.mock.calls) listener(state)
      return settled()
    })
    expect(secure).toHaveBeenCalledTimes(times)
  }
})

it('keeps the screen on while an import works, and no longer', async () => {
  renderHook(useImport)
  expect(activateKeepAwakeAsync).not.toHaveBeenCalled()
  act(() => importStore.setState({ phase: 'working' }))
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1)
  expect(deactivateKeepAwake).not.toHaveBeenCalled()
  act(() => importStore.setState({ phase: 'refused' }))
  await waitFor(() =>
    expect(deactivateKeepAwake.mock.calls).toEqual(
      activateKeepAwakeAsync.mock.calls,
    ),
  )
})

describe('the reminder at launch', () => {
  const NEVER_ASKED = { granted: false, canAskAgain: true }

  it.each([
    ['iOS', { ...NEVER_ASKED, status: 'undetermined' }],
    ['Android 13', { ...NEVER_ASKED, status: 'denied' }],
  ])('is asked for and stays on after a restore on %s', async (_, state) => {
    Notifications.getPermissionsAsync.mockResolvedValue(state)
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true })
    await restoreReminder()
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1)
    expect(profileStore.getState().reminderTime).toBe('20:00')
  })

  it('turns off when the reader then refuses', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(NEVER_ASKED)
    Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false })
    await restoreReminder()
    expect(profileStore.getState().reminderTime).toBeUndefined()
  })

  it('stays on through a failure of the system', async () => {
    Notifications.getPermissionsAsync.mockRejectedValue(new Error('Busy'))
    await restoreReminder()
    expect(profileStore.getState().reminderTime).toBe('20:00')
  })
})
