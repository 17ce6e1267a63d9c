import { Tabs } from 'expo-router/js-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from '@/components/ui/icon'
import { TabButton } from '@/components/ui/tab-button'
import { COLORS } from '@/constants/colors'
import { commonCopy } from '@/constants/copy/common'

const { tabs } = commonCopy
const TABS = [
  { name: 'index', title: tabs.library, icon: 'book-open' },
  { name: 'review/index', title: tabs.review, icon: 'repeat' },
  { name: 'words/index', title: tabs.words, icon: 'list' },
  { name: 'stats/index', title: tabs.stats, icon: 'bar-chart-2' },
  { name: 'settings/index', title: tabs.settings, icon: 'settings' },
] as const

export default function TabsLayout() {
  const { bottom } = useSafeAreaInsets()
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarActiveTintColor: COLORS.blue600,
        tabBarInactiveTintColor: COLORS.gray500,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        // Japanese labels clip at the default heights.
        tabBarStyle: { height: 60 + bottom, borderColor: COLORS.slate200 },
        tabBarLabelStyle: { fontSize: 12, lineHeight: 18 },
      }}>
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={icon}
                size={22}
                color={focused ? 'blue600' : 'gray500'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  )
}
