import { fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { SourcesScreen } from '.';

test.each(['en', 'zh'])('describes the eight books with no missing text in %s', (language) => {
  renderWithProviders(<SourcesScreen />, { language });

  expect(screen.getAllByTestId(/^book-/)).toHaveLength(8);
  expect(screen.queryByText(/(?:books|credits|transcriptions)\.\w+/)).toBeNull();
});

test.each(['jiayi', 'zisheng', 'daquan', 'wendui', 'juying'])(
  'gives the attribution that the licence of %s requires',
  (bookId) => {
    renderWithProviders(<SourcesScreen />);

    const card = within(screen.getByTestId(`book-${bookId}`));

    expect(card.getByText(/윤지현.*Excerpted and converted/)).toBeOnTheScreen();
    expect(card.getByRole('link', { name: /^flyingtext\// })).toBeOnTheScreen();
    expect(card.getByRole('link', { name: 'CC BY 4.0' })).toBeOnTheScreen();
  },
);

test('shows the address of a link that cannot be opened', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('no handler'));
  renderWithProviders(<SourcesScreen />);

  fireEvent.press(screen.getByRole('link', { name: 'lucide.dev' }));

  expect(await screen.findByText('Could not open https://lucide.dev')).toBeOnTheScreen();
});
