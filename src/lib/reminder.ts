/** A local notification. It can appear on a lock screen, so it holds no patient details. */
export type Reminder = {
  id: string;
  /** A reminder whose delay is not positive is left as it is, because it may be about to fire. */
  delayMs: number;
  title: string;
  body: string;
  /** The app path that tapping the notification opens. */
  targetRoute: string;
};
