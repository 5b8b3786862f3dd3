import i18n from '@/i18n';

import type { HealthAlert } from './types';

/** Matches the tone of the server's notes on action cards: only a dietary need is not a danger. */
export function getHealthAlertTone(alerts: readonly HealthAlert[]): 'danger' | 'warning' {
  return alerts.every(({ kind }) => kind === 'dietary') ? 'warning' : 'danger';
}

export function describeHealthAlerts(alerts: readonly HealthAlert[]): string {
  return alerts.length === 1
    ? i18n.t(`room.health.kinds.${alerts[0].kind}`)
    : i18n.t('room.health.alertCount', { count: alerts.length });
}
