import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { ScrollBody } from '@/components/ui/scroll-body'
import { Section } from '@/components/ui/section'
import { creditsCopy } from '@/constants/copy/settings'
import { goBack } from '@/utils/navigation.helpers'

export default function CreditsScreen() {
  return (
    <Screen grouped title={creditsCopy.title} onBack={goBack}>
      <ScrollBody>
        <Section>
          {creditsCopy.items.map(({ name, body }) => (
            <Row key={name} title={name} detail={body} />
          ))}
        </Section>
      </ScrollBody>
    </Screen>
  )
}
