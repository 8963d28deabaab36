/** element-dropdown passes no props to its `Modal`, so that dialog can be named only from inside. */
export function labelEnclosingModal(element: HTMLElement | null, label: string): void {
  element?.closest('[aria-modal]')?.setAttribute('aria-label', label);
}
