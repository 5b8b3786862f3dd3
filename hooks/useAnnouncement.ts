import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `text` when it changes. VoiceOver ignores both `aria-live` and the alert role. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
