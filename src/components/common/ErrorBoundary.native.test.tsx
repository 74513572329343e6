import { fireEvent, render, screen } from '@testing-library/react-native';
import { ErrorBoundary } from './ErrorBoundary';
import { Text } from './Text';

test('a render error shows the crash screen, whose retry renders the content again', () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  render(<Content />, { wrapper: ErrorBoundary });
  expect(screen.queryByText('Something went wrong')).not.toBeNull();

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.queryByText('Recovered')).not.toBeNull();
});
