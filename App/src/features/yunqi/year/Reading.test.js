import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { Reading } from './Reading';

const READING = {
  chapterNumber: 71,
  summary: { en: 'An invented summary.', zh: '虚构的提要。' },
  passage: {
    simplified: { text: '测试文字。', expansions: [] },
    original: { text: '測試文字。', expansions: [] },
  },
};

test('shows the passage, the summary and the citation', () => {
  renderWithProviders(<Reading reading={READING} />);

  expect(screen.getByTestId('excerpt')).toHaveTextContent(
    /测试文字。An invented summary.Suwen, ch. 71.*For reference/,
  );
});

test('follows the script setting of the classics', () => {
  renderWithProviders(<Reading reading={READING} />, {
    state: { classics: { script: 'original' } },
  });

  expect(screen.getByText('測試文字。')).toBeOnTheScreen();
});

test('shows the summary in the interface language', () => {
  renderWithProviders(<Reading reading={READING} />, { language: 'zh' });

  expect(screen.getByText('虚构的提要。')).toBeOnTheScreen();
});

test('shows the summary and its source alone in a build without the editions', () => {
  renderWithProviders(<Reading reading={{ ...READING, passage: null }} />);

  expect(screen.getByText('An invented summary.')).toBeOnTheScreen();
  expect(screen.getByText(/^Summary of Suwen, ch. 71/)).toBeOnTheScreen();
});
