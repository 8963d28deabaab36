import { render, screen } from '@testing-library/react-native';

import { Row } from '@/components/ui/stack';

test('a live region keeps its native view', () => {
  render(<Row aria-live="polite" />);

  expect(screen.root).toHaveProp('collapsable', false);
});
