import * as Haptics from 'expo-haptics';

// Haptics are decorative, and the calls reject on a device without a vibration motor.
function ignoreFailure() {}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreFailure);
}

export function playImpactHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreFailure);
}
