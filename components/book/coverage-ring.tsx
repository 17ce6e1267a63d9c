import { Text, View } from 'react-native'
import { Circle, G, Line, Svg } from 'react-native-svg'

import { COLORS } from '@/constants/colors'
import { bookCopy } from '@/constants/copy/book'
import { formatPercent } from '@/utils/format.helpers'

const SIZE = 132
const STROKE = 12
const TICK_REACH = 10
const CENTRE = SIZE / 2
const RADIUS = CENTRE - TICK_REACH
const CIRCUMFERENCE = 2 * Math.PI * RADIUS

function Arc({ percent, color }: { percent: number; color: string }) {
  return (
    <Circle
      r={RADIUS}
      fill='none'
      stroke={color}
      strokeWidth={STROKE}
      strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
    />
  )
}

type Props = { percent: number; projectedPercent: number; target: number }

export function CoverageRing({ percent, projectedPercent, target }: Props) {
  return (
    <View
      accessible
      role='img'
      aria-label={bookCopy.coverageOf(percent)}
      style={{ width: SIZE, height: SIZE }}>
      <Svg width={SIZE} height={SIZE}>
        <G transform={`translate(${CENTRE} ${CENTRE}) rotate(-90)`}>
          <Arc percent={100} color={COLORS.slate200} />
          <Arc percent={projectedPercent} color={COLORS.blue300} />
          <Arc percent={percent} color={COLORS.blue600} />
          <Line
            x1={RADIUS - TICK_REACH}
            x2={RADIUS + TICK_REACH}
            stroke={COLORS.green700}
            strokeWidth={3}
            transform={`rotate(${target * 3.6})`}
          />
        </G>
      </Svg>
      <View className='absolute inset-0 items-center justify-center'>
        <Text
          maxFontSizeMultiplier={1.1}
          className='text-[22px] font-bold text-gray-900'>
          {formatPercent(percent)}
        </Text>
        <Text maxFontSizeMultiplier={1.1} className='text-[14px] text-gray-500'>
          {bookCopy.coverage}
        </Text>
      </View>
    </View>
  )
}
