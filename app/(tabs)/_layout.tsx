import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar, TabIcon } from '@/components';
import { TABS } from '@/constants/navigation';
import { useHasRatioBreach } from '@/hooks/useHasRatioBreach';

export default function TabsLayout() {
  const { t } = useTranslation();
  const hasRatioBreach = useHasRatioBreach();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route, key, ...icons }) => {
        const hasAlert = key === 'ratios' && hasRatioBreach;
        return (
          <Tabs.Screen
            key={key}
            name={route}
            options={{
              title: t(`navigation.tabs.${key}`),
              tabBarAccessibilityLabel: hasAlert ? t('navigation.ratiosInBreach') : undefined,
              tabBarIcon: ({ focused }) => (
                <TabIcon {...icons} focused={focused} hasAlert={hasAlert} />
              ),
            }}
          />
        );
      })}
    </Tabs>
  );
}
