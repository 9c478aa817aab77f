import { AccessibilityInfo, Platform, Vibration } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import type { ScanTone } from '../../adapters/types';
import { usePreferencesStore } from '../../stores/preferences';
import type { ScanCardContent } from './ScanResultCard';

const PULSES: Record<ScanTone, { count: number; durationMs: number }> = {
  accepted: { count: 1, durationMs: 60 },
  duplicate: { count: 2, durationMs: 90 },
  rejected: { count: 3, durationMs: 200 },
};

/** On Android a pattern alternates pauses and durations. On iOS it holds only the pauses. */
function buildVibrationPattern(tone: ScanTone): number[] {
  const { count, durationMs } = PULSES[tone];
  return Array.from({ length: count }).flatMap((_, index) =>
    Platform.OS === 'ios' ? [index && 500] : [index && 90, durationMs],
  );
}

/** Returns a function that plays a card's sound and vibration, and reads it to a screen reader. */
export function useScanFeedback(): (content: ScanCardContent) => void {
  const { playScanSound } = useAdapters();
  return ({ tone, title, name, detail, note }) => {
    if (!usePreferencesStore.getState().isScannerMuted) {
      playScanSound(tone);
    }
    Vibration.vibrate(buildVibrationPattern(tone));
    AccessibilityInfo.announceForAccessibility(
      [title, name, detail, note].filter(Boolean).join('. '),
    );
  };
}
