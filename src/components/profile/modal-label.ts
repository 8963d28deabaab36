import type { View } from 'react-native';

/** A phone's modal has no accessible name. */
export function labelEnclosingModal(_view: View | null, _label: string): void {}
