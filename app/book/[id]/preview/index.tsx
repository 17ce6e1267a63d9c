import { View } from 'react-native'

import { BookWordSheet } from '@/components/preview/book-word-sheet'
import { ListTabs } from '@/components/preview/list-tabs'
import { PreviewSummary } from '@/components/preview/preview-summary'
import { SortingRow } from '@/components/preview/sorting-row'
import { TargetLine } from '@/components/preview/target-line'
import { LimitBanner } from '@/components/study/limit-banner'
import { Button } from '@/components/ui/button'
import { ChipGroup } from '@/components/ui/chip'
import { List, ListNote } from '@/components/ui/list'
import { Busy, Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { usePreview } from '@/hooks/use-preview'
import { goBack } from '@/utils/navigation.helpers'

export default function PreviewScreen() {
  const { words, tabs, order, rowOf, sheet, ...preview } = usePreview()
  return (
    <Screen
      title={preview.title}
      onBack={goBack}
      footer={
        words && (
          <>
            {preview.atLimit && words.length > 0 && <LimitBanner />}
            {preview.toExpressions && (
              <Button tone='tinted' {...preview.toExpressions} />
            )}
            <Button {...preview.mainAction} />
          </>
        )
      }>
      <PreviewSummary {...preview.outlook} />
      <ListTabs {...tabs} />
      {words?.length === 0 ? (
        <Notice icon='check' {...preview.empty} />
      ) : (
        <List
          key={tabs.value}
          data={words}
          keyExtractor={({ lemma }) => lemma}
          ListHeaderComponent={
            <View className='pt-3'>
              <ChipGroup {...order} />
              <ListNote text={preview.hint} />
            </View>
          }
          ListEmptyComponent={Busy}
          renderItem={({ item }) => (
            <>
              <SortingRow {...rowOf(item)} />
              {item.lemma === preview.lastNeeded && (
                <TargetLine text={preview.targetLine} />
              )}
            </>
          )}
        />
      )}
      {sheet && <BookWordSheet {...sheet} />}
    </Screen>
  )
}
