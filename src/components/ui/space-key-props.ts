/** A phone presses the focused control for any confirm key by itself. */
export const spaceKeyProps = {};
