export function TicketsPanel() {
  return null;
}
