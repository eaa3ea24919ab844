import { render, screen } from '@testing-library/react-native';

import { Button } from './Button';

it('draws a disabled primary button with a light label on a neutral fill', async () => {
  await render(<Button label="Choose one more" disabled />);

  expect(screen.getByRole('button')).toHaveStyle({ backgroundColor: '#262220' });
  expect(screen.getByText('Choose one more')).toHaveStyle({ color: '#FFFFFF' });
});
