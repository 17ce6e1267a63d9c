import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { ChipGroup } from '@/components/ui/chip'
import { List, ListNote } from '@/components/ui/list'
import { Notice } from '@/components/ui/notice'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { bookCopy, unrecognisedCopy } from '@/constants/copy/book'
import { commonCopy } from '@/constants/copy/common'
import { useUnrecognised } from '@/hooks/use-unrecognised'
import { goBack } from '@/utils/navigation.helpers'

const OPTIONS = (['unrecognised', 'name'] as const).map((value) => ({
  value,
  text: unrecognisedCopy[value].title,
}))

export default function UnrecognisedScreen() {
  const { list, setList, words, move } = useUnrecognised()
  const copy = unrecognisedCopy[list]
  return (
    <Screen title={bookCopy.unrecognised} onBack={goBack}>
      <View className='border-b border-slate-200 py-3'>
        <ChipGroup
          label={bookCopy.unrecognised}
          options={OPTIONS}
          value={list}
          onChange={setList}
        />
      </View>
      {words.length === 0 ? (
        <Notice icon='check' {...copy.empty} />
      ) : (
        <List
          key={list}
          data={words}
          keyExtractor={({ lemma }) => lemma}
          ListHeaderComponent={<ListNote text={copy.note} />}
          renderItem={({ item: { lemma, countTotal } }) => (
            <Row title={lemma} detail={commonCopy.times(countTotal)}>
              <Button
                small
                tone='tinted'
                className='max-w-[50%] px-3'
                label={copy.action}
                aria-label={`${lemma}：${copy.action}`}
                onPress={() => move(lemma)}
              />
            </Row>
          )}
        />
      )}
    </Screen>
  )
}
