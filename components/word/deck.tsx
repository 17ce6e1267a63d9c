import { type ReactNode, useEffect, useState } from 'react'
import { View } from 'react-native'

/** Lets the card in front be painted first. */
const PREPARE_AFTER_MS = 150

type Props<Card> = {
  card: Card
  next: Card | undefined
  children: (card: Card) => ReactNode
}

/** Builds and lays out the next card unseen while this one is read, so that an answer only uncovers it. */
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
          collapsable={false}
          aria-hidden={own !== card}
          pointerEvents={own === card ? 'auto' : 'none'}
          className={`absolute inset-0 ${own === card ? 'visible' : 'invisible'}`}>
          {children(own)}
        </View>
      ))}
    </View>
  )
}
