import { useState } from 'react'

import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { ScrollBody } from '@/components/ui/scroll-body'
import { Section } from '@/components/ui/section'
import { Sheet } from '@/components/ui/sheet'
import { Caption, Title } from '@/components/ui/text'
import { type Credit, creditsCopy } from '@/constants/copy/credits'
import { goBack } from '@/utils/navigation.helpers'

export default function CreditsScreen() {
  const [opened, open] = useState<Credit>()
  return (
    <Screen grouped title={creditsCopy.title} onBack={goBack}>
      <ScrollBody>
        <Section>
          {creditsCopy.items.map((credit) => (
            <Row
              key={credit.name}
              title={credit.name}
              detail={credit.body}
              onPress={credit.notice ? () => open(credit) : undefined}
            />
          ))}
        </Section>
      </ScrollBody>
      {opened && (
        <Sheet label={opened.name} onClose={() => open(undefined)}>
          <Title>{opened.name}</Title>
          <Caption>{opened.notice}</Caption>
        </Sheet>
      )}
    </Screen>
  )
}
