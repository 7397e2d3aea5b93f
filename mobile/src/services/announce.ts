import { AccessibilityInfo } from "react-native";

/** Has VoiceOver or TalkBack say this. Unqueued, VoiceOver would cut it off to name the control just pressed. */
export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}
