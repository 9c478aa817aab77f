import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { ScanTone } from '../types';

// Loaded on first use, because preparing a player on iOS interrupts other apps' audio.
const soundsByTone = new Map<ScanTone, Sound>();

export function playScanSound(tone: ScanTone): void {
  const sound = soundsByTone.get(tone);
  if (sound) {
    // A player ignores `play` while it is playing, so a quick second scan restarts it.
    sound.stop(() => sound.play());
  } else {
    soundsByTone.set(tone, loadAndPlaySound(tone));
  }
}

function loadAndPlaySound(tone: ScanTone): Sound {
  // "Playback" ignores the silent switch. On iOS, the library's mixWithOthers adds a Bluetooth
  // option that is valid only for recording categories.
  Sound.setCategory('Playback', Platform.OS === 'android');
  const sound = new Sound(`scan_${tone}.wav`, Sound.MAIN_BUNDLE, error => {
    if (error) {
      soundsByTone.delete(tone);
    } else {
      sound.play();
    }
  });
  return sound;
}
