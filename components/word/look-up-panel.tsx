import { useEffect } from 'react'
import {
  AccessibilityInfo,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native'

import { Chip } from '@/components/ui/chip'
import { IconButton } from '@/components/ui/icon-button'
import { spokenAs } from '@/components/ui/tappable'
import { Body, Caption, Headword } from '@/components/ui/text'
import { lookUpCopy, previewCopy } from '@/constants/copy/study'
import type { LookedUp } from '@/services/card/look-up'
import { headwordOf } from '@/services/dictionary/entry'
import { joinGlosses } from '@/services/dictionary/senses'
import type { WordState } from '@/services/storage/records'

import { PlainMeaning, SenseLine } from './senses'
import type { Spot } from './sentence-text'
import { StateBadge } from './state-badge'

/** What a panel at the bottom and the footer under it take of the window, at the usual text size. */
const COVERED_HEIGHT = 310

export type LookUpPanelProps = {
  spot: Spot
  found: LookedUp
  state?: WordState
  onPick?: () => void
  onPrevious?: () => void
  onNext?: () => void
  onClose: () => void
}

function Meanings({ found }: { found: LookedUp }) {
  if (found.kind !== 'meaning')
    return <Body className='text-gray-700'>{lookUpCopy.notes[found.kind]}</Body>
  const { entry, sense } = found.meaning
  const others = entry.senses.filter((own) => own !== sense)
  return (
    <>
      <SenseLine {...sense} leads testID='look-up-gloss' />
      {others.length > 0 && (
        <Caption className='text-gray-600'>
          {lookUpCopy.otherSenses(joinGlosses(others))}
        </Caption>
      )}
      {found.plain && <PlainMeaning {...found.plain} />}
    </>
  )
}

/** Floats over the card, on the side away from the word, so that nothing under it moves. */
export function LookUpPanel(props: LookUpPanelProps) {
  const { spot, found, state, onPick, onPrevious, onNext, onClose } = props
  const { height, fontScale } = useWindowDimensions()
  const isLow =
    spot.pageY > Math.max(height / 2, height - COVERED_HEIGHT * fontScale)
  const [title, gloss] =
    found.kind === 'meaning'
      ? [headwordOf(found.meaning.entry.lemma), found.meaning.sense.gloss]
      : [
          spot.sentence.text.slice(spot.word.start, spot.word.end),
          lookUpCopy.notes[found.kind],
        ]
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spokenAs([title, gloss]))
  }, [title, gloss])
  const picked = state === 'new'
  return (
    <View
      testID='look-up'
      // The controls keep to the fixed edge, so they stay under the thumb from word to word.
      className={`absolute inset-x-0 max-h-[70%] border border-amber-200 bg-amber-50 p-2 ${isLow ? 'top-0 flex-col-reverse rounded-b-3xl' : 'bottom-0 rounded-t-3xl'}`}>
      <ScrollView tabIndex={0} contentContainerClassName='gap-1 p-2'>
        <View className='flex-row flex-wrap items-baseline justify-between gap-x-2'>
          <Headword testID='look-up-word' className='max-w-full text-xl'>
            {title}
          </Headword>
          {picked && (
            <Caption className='text-gray-600'>{lookUpCopy.picked}</Caption>
          )}
        </View>
        <Meanings found={found} />
      </ScrollView>
      <View className='flex-row items-center'>
        <IconButton
          repeatable
          icon='chevron-left'
          label={lookUpCopy.previous}
          disabled={!onPrevious}
          onPress={() => onPrevious?.()}
        />
        <IconButton
          repeatable
          icon='chevron-right'
          label={lookUpCopy.next}
          disabled={!onNext}
          onPress={() => onNext?.()}
        />
        <View className='flex-1 flex-row items-center justify-end gap-2 pr-1'>
          {onPick ? (
            <Chip
              label={`${title}：${previewCopy.piles.study}`}
              text={previewCopy.piles.study}
              selected={picked}
              onPress={onPick}
            />
          ) : (
            state && <StateBadge state={state} />
          )}
        </View>
        <IconButton icon='x' label={lookUpCopy.close} onPress={onClose} />
      </View>
    </View>
  )
}
