import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes VoiceOver and TalkBack read each new `message`: only browsers do so for `role="alert"`. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
