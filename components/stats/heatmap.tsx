import { Text, View } from 'react-native'
import {
  Calendar,
  type CalendarProps,
  type DateData,
} from 'react-native-calendars'

import { Caption } from '@/components/ui/text'
import { statsCopy } from '@/constants/copy/stats'
import type { ActivityDay } from '@/services/study/activity'

const SHADES = [
  { box: 'bg-gray-100', text: 'text-gray-600' },
  { box: 'bg-blue-100', text: 'text-blue-900' },
  { box: 'bg-blue-300', text: 'text-blue-950' },
  { box: 'bg-blue-600', text: 'text-white' },
]

/** Without margins, the weeks that a month leaves blank take no room. */
const THEME = {
  calendarBackground: 'transparent',
  'stylesheet.calendar.main': {
    container: {},
    week: { flexDirection: 'row' },
  },
} satisfies CalendarProps['theme'] & Record<string, unknown>

const NoHeader = () => null

function Cell({ day }: { day: ActivityDay }) {
  const { box, text } = SHADES[day.intensity]
  return (
    <View
      accessible
      role='img'
      aria-label={statsCopy.day(day)}
      className='w-full p-0.5'>
      <View className={`items-center rounded-md py-1 ${box}`}>
        <Text maxFontSizeMultiplier={1.1} className={`text-[12px] ${text}`}>
          {statsCopy.dayNumber(day)}
        </Text>
      </View>
    </View>
  )
}

/** The library draws months, so each draws the weeks that start in it and they stack into one grid. */
export function Heatmap({ days }: { days: ActivityDay[] }) {
  const monthOf = ({ weekStart }: ActivityDay) => `${weekStart.slice(0, 7)}-01`
  return (
    <View>
      <View aria-hidden className='flex-row pb-1'>
        {statsCopy.weekdays.map((weekday) => (
          <Caption key={weekday} className='flex-1 text-center'>
            {weekday}
          </Caption>
        ))}
      </View>
      {[...new Set(days.map(monthOf))].map((month) => (
        <Calendar
          key={month}
          current={month}
          theme={THEME}
          customHeader={NoHeader}
          dayComponent={({ date }: { date?: DateData }) => {
            const day = days.find((own) => own.date === date?.dateString)
            return day && monthOf(day) === month ? <Cell day={day} /> : null
          }}
        />
      ))}
    </View>
  )
}
