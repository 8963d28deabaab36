export function WithdrawalsPanel() {
  return null;
}
