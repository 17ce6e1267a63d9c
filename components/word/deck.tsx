import { type ReactNode, useEffect, useState } from 'react'
import { View } from 'react-native'

/** Lets the card in front be painted first. */
const PREPARE_AFTER_MS = 150

const HIDDEN = { display: 'none' } as const

type Props<Card> = {
  card: Card
  next: Card | undefined
  children: (card: Card) => ReactNode
}

/** Builds the next card out of sight while this one is read, so that an answer only uncovers it. */
export function Deck<Card extends { lemma: string }>(props: Props<Card>) {
  const { card, next, children } = props
  const [prepared, setPrepared] = useState<Card>()
  useEffect(() => {
    const timer = setTimeout(() => setPrepared(next), PREPARE_AFTER_MS)
    return () => clearTimeout(timer)
  }, [next])

  const cards = next && next === prepared ? [card, next] : [card]
  return (
    <View className='flex-1'>
      {cards.map((own) => (
        <View
          key={own.lemma}
          className='absolute inset-0'
          style={own === card ? undefined : HIDDEN}>
          {children(own)}
        </View>
      ))}
    </View>
  )
}
