import type { Href } from 'expo-router';

import type { IconName } from '@/components/ui/Icon';
import type { translation } from '@/i18n/translation/en-AU';
import type { Permission } from '@/utils/api/types';

import type { Tone } from './theme';

interface Tab {
  key: keyof typeof translation.navigation.tabs;
  route: string;
  icon: IconName;
  focusedIcon: IconName;
}

export const TABS: Tab[] = [
  { key: 'chat', route: 'index', icon: 'chat-outline', focusedIcon: 'chat' },
  { key: 'room', route: 'room', icon: 'account-group-outline', focusedIcon: 'account-group' },
  { key: 'ratios', route: 'ratios', icon: 'chart-box-outline', focusedIcon: 'chart-box' },
  { key: 'myDay', route: 'my-day', icon: 'clock-outline', focusedIcon: 'clock' },
  { key: 'more', route: 'more', icon: 'view-grid-outline', focusedIcon: 'view-grid' },
];

export interface MenuItem {
  key: keyof typeof translation.navigation.items;
  href: Href;
  icon: IconName;
  tone: Tone;
  /** Omitted for screens that every role can open. */
  permission?: Permission;
}

interface MenuSection {
  key: keyof typeof translation.navigation.sections;
  items: MenuItem[];
}

export const EMERGENCY_ROLL_ITEM: MenuItem = {
  key: 'emergencyRoll',
  href: '/emergency-roll',
  icon: 'alarm-light-outline',
  tone: 'danger',
};

export const MENU_SECTIONS: MenuSection[] = [
  {
    key: 'centre',
    items: [
      { key: 'briefing', href: '/briefing', icon: 'weather-sunset-up', tone: 'warning' },
      {
        key: 'summary',
        href: '/summary',
        icon: 'clipboard-text-outline',
        tone: 'sleep',
        permission: 'roomSummaries',
      },
      {
        key: 'team',
        href: '/team',
        icon: 'badge-account-horizontal-outline',
        tone: 'primary',
        permission: 'team',
      },
      { key: 'families', href: '/families', icon: 'home-heart', tone: 'info' },
      { key: 'incident', href: '/incident', icon: 'bandage', tone: 'danger' },
    ],
  },
  {
    key: 'app',
    items: [
      { key: 'capabilities', href: '/capabilities', icon: 'lightbulb-on-outline', tone: 'primary' },
      { key: 'help', href: '/help', icon: 'lifebuoy', tone: 'info' },
      { key: 'settings', href: '/settings', icon: 'cog-outline', tone: 'neutral' },
    ],
  },
];
