import { toolAppearances } from '@/utils/actions/appearance';
import type { Appearance } from '@/utils/actions/types';

import type { Tool } from './types';

export const appearancesByTool: Record<Tool, Appearance> = {
  ...toolAppearances,
  create_message_draft: { icon: 'email-outline', tone: 'primary' },
  create_incident_draft: { icon: 'bandage', tone: 'danger' },
  create_ticket: { icon: 'lifebuoy', tone: 'info' },
  get_ratios: { icon: 'chart-box-outline', tone: 'primary' },
  check_break_coverage: { icon: 'coffee-outline', tone: 'warning' },
  get_responsible_person: { icon: 'shield-account-outline', tone: 'primary' },
  get_briefing: { icon: 'weather-sunset-up', tone: 'warning' },
  get_room_summary: { icon: 'clipboard-text-outline', tone: 'info' },
  get_attendance: { icon: 'account-check-outline', tone: 'primary' },
  get_due_care_tasks: { icon: 'clock-alert-outline', tone: 'warning' },
  get_child_status: { icon: 'baby-face-outline', tone: 'info' },
  get_health_alerts: { icon: 'medical-bag', tone: 'danger' },
  get_roster: { icon: 'calendar-week-outline', tone: 'info' },
  get_team: { icon: 'account-group-outline', tone: 'sleep' },
  get_contacts: { icon: 'phone-outline', tone: 'primary' },
  get_balance: { icon: 'wallet-outline', tone: 'warning' },
  search_help: { icon: 'help-circle-outline', tone: 'info' },
  list_capabilities: { icon: 'lightbulb-on-outline', tone: 'warning' },
  switch_centre: { icon: 'home-city-outline', tone: 'primary' },
};
