import { BandChoices } from '@/components/level/band-choices'
import { StepperRow } from '@/components/settings/stepper-row'
import { SwitchRow } from '@/components/settings/switch-row'
import { TimeField } from '@/components/settings/time-field'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Row } from '@/components/ui/row'
import { Screen } from '@/components/ui/screen'
import { ScrollBody } from '@/components/ui/scroll-body'
import { Section } from '@/components/ui/section'
import { Sheet } from '@/components/ui/sheet'
import { Body, Title } from '@/components/ui/text'
import { commonCopy } from '@/constants/copy/common'
import { creditsCopy } from '@/constants/copy/credits'
import { exportCopy, settingsCopy as copy } from '@/constants/copy/settings'
import { DAILY_LIMIT_RANGE, TARGET_RANGE } from '@/constants/ranges'
import { ROUTES } from '@/constants/routes'
import { useReminder } from '@/hooks/use-reminder'
import { useSettings } from '@/hooks/use-settings'
import { goTo } from '@/utils/navigation.helpers'

export default function SettingsScreen() {
  const { profile, update, ...settings } = useSettings()
  const reminder = useReminder()
  return (
    <Screen grouped inTabs title={commonCopy.tabs.settings}>
      <ScrollBody>
        <Section title={copy.sections.study}>
          <StepperRow
            title={copy.target}
            hint={copy.targetHint}
            value={profile.targetCoverage}
            text={`${profile.targetCoverage}%`}
            range={TARGET_RANGE}
            step={1}
            onChange={(targetCoverage) => update({ targetCoverage })}
          />
          <StepperRow
            title={copy.dailyLimit}
            hint={copy.dailyLimitHint}
            value={profile.dailyNewLimit}
            text={commonCopy.words(profile.dailyNewLimit)}
            range={DAILY_LIMIT_RANGE}
            step={5}
            onChange={(dailyNewLimit) => update({ dailyNewLimit })}
          />
          <Row
            title={copy.level}
            detail={commonCopy.words(profile.levelRank ?? 0)}
            onPress={() => settings.setChoosingBand(true)}
          />
          <Row
            title={copy.redoLevelCheck}
            onPress={() => goTo(ROUTES.levelCheck)}
          />
        </Section>
        <Section title={copy.sections.reminder}>
          <SwitchRow
            title={copy.reminder}
            on={reminder.on}
            onToggle={reminder.toggle}
          />
          <Row title={copy.reminderTime}>
            <TimeField
              label={copy.reminderTime}
              time={reminder.time}
              onChange={reminder.setTime}
            />
          </Row>
        </Section>
        <Section title={copy.sections.data}>
          <Row
            icon='share'
            title={exportCopy.title}
            onPress={() => goTo(ROUTES.export)}
          />
          <Row
            destructive
            icon='trash-2'
            title={copy.deleteAll}
            onPress={settings.askToDeleteEverything}
          />
        </Section>
        <Section title={copy.sections.about}>
          <Row
            icon='info'
            title={creditsCopy.title}
            onPress={() => goTo(ROUTES.credits)}
          />
        </Section>
      </ScrollBody>
      {settings.choosingBand && (
        <Sheet
          label={copy.level}
          onClose={() => settings.setChoosingBand(false)}>
          <Title className='px-4'>{copy.level}</Title>
          <Body className='px-4'>{copy.levelHint}</Body>
          <BandChoices
            band={profile.levelRank}
            onChoose={settings.chooseBand}
          />
        </Sheet>
      )}
      <ConfirmDialog question={settings.question} />
    </Screen>
  )
}
