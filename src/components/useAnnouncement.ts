import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader read the message out when it appears. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
