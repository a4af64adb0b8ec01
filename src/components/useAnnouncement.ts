import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has VoiceOver read `text` when it appears. iOS has no live regions. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
