import { openSettings } from 'expo-linking';

export type PermissionSettings = {
  /** Completes the sentence "Allow them in …". */
  location: string;
  open?: () => void;
};

/** Where the user can reverse a denied permission. */
export const permissionSettings: PermissionSettings = {
  location: 'Settings',
  open: () => void openSettings(),
};
