import { type Ref, useImperativeHandle, useRef, useState } from 'react'
import { ScrollView, View } from 'react-native'

import { ScrollBody } from '@/components/ui/scroll-body'
import { Body, Title } from '@/components/ui/text'
import { onboardingCopy } from '@/constants/copy/level'

import { INTRO_PICTURES } from './intro-pictures'

const { panels } = onboardingCopy

export type Pager = { turnTo(page: number): void }

type Props = { ref: Ref<Pager>; page: number; onPage: (page: number) => void }

export function IntroPager({ ref, page, onPage }: Props) {
  const scroller = useRef<ScrollView>(null)
  const [size, setSize] = useState({ width: 0, height: 0 })
  useImperativeHandle(ref, () => ({
    turnTo: (next) => scroller.current?.scrollTo({ x: next * size.width }),
  }))
  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        pagingEnabled
        className='flex-1'
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
        onScroll={({ nativeEvent }) =>
          onPage(Math.round(nativeEvent.contentOffset.x / (size.width || 1)))
        }>
        {panels.map(({ title, body }, index) => (
          <View key={title} style={size}>
            <ScrollBody>
              <View className='grow justify-center gap-4 px-2'>
                <View
                  aria-hidden
                  className='mb-4 min-h-64 justify-center rounded-3xl bg-blue-50 p-6'>
                  {INTRO_PICTURES[index]}
                </View>
                <Title className='text-2xl font-bold'>{title}</Title>
                <Body className='min-h-28'>{body}</Body>
              </View>
            </ScrollBody>
          </View>
        ))}
      </ScrollView>
      <View
        accessible
        role='img'
        aria-label={onboardingCopy.page(page + 1, panels.length)}
        className='flex-row justify-center gap-2 p-4'>
        {panels.map(({ title }, index) => (
          <View
            key={title}
            className={`h-2 rounded-full ${index === page ? 'w-6 bg-blue-600' : 'w-2 bg-gray-300'}`}
          />
        ))}
      </View>
    </>
  )
}
