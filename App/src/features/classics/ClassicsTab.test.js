import { fireEvent, screen } from '@testing-library/react-native';
import { createExcerpt, createFakeClassicsLibrary } from '../../../test/createFakeClassicsLibrary';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { BestExcerpt, ClassicsTab } from '.';

const EXCERPTS = [
  ['dacheng', '第一条', ['heartPain', 'cough']],
  ['dacheng', '第二条', ['cough']],
  ['dacheng', '第三条', ['cough']],
  ['jiayi', '第四条', ['heartPain']],
].map(([bookId, text, indicationIds]) =>
  createExcerpt({ id: text, bookId, text, indicationIds, expansions: [] }),
);

function renderWithLibrary(element, { language, ...library } = {}) {
  const classicsLibrary = createFakeClassicsLibrary({ excerpts: EXCERPTS, ...library });
  return renderWithProviders(element, { language, services: { classicsLibrary } });
}

const getPassages = () => screen.queryAllByText(/^第.条$/);

describe('ClassicsTab', () => {
  test('groups the passages by book, with counts', () => {
    renderWithLibrary(<ClassicsTab pointCode="PC6" />);

    expect(screen.getByRole('button', { name: /Dacheng, 3 passages/ })).toBeExpanded();
    expect(getPassages()[0]).toHaveTextContent('第四条');
  });

  test('shows the rest of a book on request', () => {
    renderWithLibrary(<ClassicsTab pointCode="PC6" />);

    fireEvent.press(screen.getByRole('button', { name: 'Show 1 more passage' }));

    expect(getPassages()).toHaveLength(4);
  });

  test('collapses a book', () => {
    renderWithLibrary(<ClassicsTab pointCode="PC6" />);

    fireEvent.press(screen.getByRole('button', { name: /Dacheng, 3 passages/ }));

    expect(getPassages()).toHaveLength(1);
  });

  test('filters by an indication of the summary', () => {
    renderWithLibrary(<ClassicsTab pointCode="PC6" />);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Cough, 1 book' }));

    expect(screen.queryByText('第四条')).toBeNull();
    expect(screen.getByText('第二条')).toBeOnTheScreen();
  });

  test('requests the original characters when the switch is on', () => {
    const { services } = renderWithLibrary(<ClassicsTab pointCode="PC6" />);

    fireEvent.press(screen.getByRole('switch', { name: 'Original characters' }));

    expect(services.classicsLibrary.getExcerpts).toHaveBeenLastCalledWith('PC6', {
      script: 'original',
    });
  });

  test('names the indications in Chinese in the Chinese interface', () => {
    renderWithLibrary(<ClassicsTab pointCode="PC6" />, { language: 'zh' });

    expect(screen.getByRole('checkbox', { name: '心痛，2 部书' })).toBeOnTheScreen();
  });

  test('without the editions, shows citations and indications under one notice', () => {
    const excerpts = [createExcerpt({ text: '', expansions: [], highlights: [] })];
    renderWithLibrary(<ClassicsTab pointCode="PC6" />, { excerpts, hasText: false });

    expect(screen.getByText('This build lacks the original text.')).toBeOnTheScreen();
    expect(screen.getByTestId('excerpt')).toHaveTextContent('Heart painVolume 7 · 示例篇');
  });

  test.each([
    ['LR12', /named in the Suwen/],
    ['GV7', /copying error/],
  ])('explains why %s has no passage', (pointCode, expectedReason) => {
    renderWithLibrary(<ClassicsTab pointCode={pointCode} />);

    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });
});

describe('BestExcerpt', () => {
  test('shows the first excerpt, and leads to the others', () => {
    const onSeeAll = jest.fn();
    renderWithLibrary(<BestExcerpt pointCode="PC6" onSeeAll={onSeeAll} />);

    fireEvent.press(screen.getByRole('button', { name: 'See all 4' }));

    expect(screen.getByTestId('excerpt')).toHaveTextContent(/第一条.*Zhenjiu Dacheng/);
    expect(onSeeAll).toHaveBeenCalled();
  });

  test('shows nothing for a point without excerpts', () => {
    renderWithLibrary(<BestExcerpt pointCode="GV7" />);

    expect(screen.queryByText('From the classics')).toBeNull();
  });
});
