import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar, TabIcon } from '@/components';
import { TABS } from '@/constants/navigation';

export default function TabsLayout() {
  const { t } = useTranslation();

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ route, key, ...icons }) => (
        <Tabs.Screen
          key={key}
          name={route}
          options={{
            title: t(`navigation.tabs.${key}`),
            tabBarIcon: ({ focused }) => <TabIcon {...icons} focused={focused} />,
          }}
        />
      ))}
    </Tabs>
  );
}
