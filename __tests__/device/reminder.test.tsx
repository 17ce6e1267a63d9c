import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { TimeField } from '@/components/settings/time-field'
import { scheduleReminder } from '@/services/device/reminder'

const {
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} = Notifications

const [handler] = Notifications.setNotificationHandler.mock.lastCall

beforeEach(() => {
  jest.clearAllMocks()
  jest.replaceProperty(Platform, 'OS', 'ios')
  requestPermissionsAsync.mockResolvedValue({ granted: true })
})

it('schedules one daily reminder, which a new time replaces', async () => {
  await scheduleReminder('20:00', true)
  expect((await scheduleReminder('07:05', true)).ok).toBe(true)
  const [[first], [second]] = scheduleNotificationAsync.mock.calls
  expect(second.trigger).toMatchObject({ type: 'daily', hour: 7, minute: 5 })
  expect([first.identifier, second.identifier]).toEqual([
    'daily-review',
    'daily-review',
  ])
})

it("makes Android's channel before it asks", async () => {
  jest.replaceProperty(Platform, 'OS', 'android')
  await scheduleReminder('20:00', true)
  const [made, asked] = [
    setNotificationChannelAsync,
    requestPermissionsAsync,
  ].map(({ mock }) => mock.invocationCallOrder[0])
  expect(made).toBeLessThan(asked)
  expect(scheduleNotificationAsync.mock.lastCall[0].trigger.channelId).toBe(
    setNotificationChannelAsync.mock.lastCall[0],
  )
})

it('neither asks nor schedules at launch, once the permission is gone', async () => {
  getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false })
  expect((await scheduleReminder('20:00', false)).failure).toBe('denied')
  expect(requestPermissionsAsync).not.toHaveBeenCalled()
  expect(scheduleNotificationAsync).not.toHaveBeenCalled()
})

it('shows a reminder that fires while the app is open', async () => {
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
  })
})

it('reports a failure of the system', async () => {
  scheduleNotificationAsync.mockRejectedValueOnce(new Error('No alarms left'))
  expect((await scheduleReminder('20:00', true)).failure).toBe('failed')
})

describe('the time field', () => {
  const picked = new Date(2027, 0, 1, 7, 5)
  const onChange = jest.fn()
  const show = () =>
    render(<TimeField label='時刻' time='20:30' onChange={onChange} />)

  it("takes the time from iOS's wheel", () => {
    show()
    fireEvent(screen.getByLabelText('時刻'), 'change', {
      nativeEvent: { timestamp: picked.getTime() },
    })
    expect(onChange).toHaveBeenCalledWith('07:05')
  })

  it("opens Android's dialog at the saved time", async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockReturnValue()
    show()
    await userEvent.press(screen.getByRole('button'))
    const [{ mode, value, onValueChange }] = open.mock.lastCall
    expect([mode, value.getHours(), value.getMinutes()]).toEqual([
      'time',
      20,
      30,
    ])
    onValueChange({}, picked)
    expect(onChange).toHaveBeenCalledWith('07:05')
  })
})
