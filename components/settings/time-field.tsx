import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import dayjs from 'dayjs'
import { Platform } from 'react-native'

import { Button } from '@/components/ui/button'

export type TimeFieldProps = {
  label: string
  /** HH:mm */
  time: string
  onChange: (time: string) => void
}

export function TimeField({ label, time, onChange }: TimeFieldProps) {
  const picker = {
    mode: 'time',
    // A fixed date, on which no clock change skips an hour.
    value: dayjs(`2025-01-15T${time}`).toDate(),
    onValueChange: (_event: unknown, picked: Date) =>
      onChange(dayjs(picked).format('HH:mm')),
  } as const
  return Platform.OS === 'android' ? (
    <Button
      label={time}
      aria-label={`${label} ${time}`}
      tone='tinted'
      className='px-4'
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    />
  ) : (
    <DateTimePicker {...picker} accessibilityLabel={label} locale='ja-JP' />
  )
}
