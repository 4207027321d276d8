import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { TRANSITION_DURATION_MS } from '../../theme';
import { Button } from '../Button';
import { DateField } from '.';

function renderDateField(initialDate, options) {
  const onChange = jest.fn();
  function Form() {
    const [date, setDate] = useState(initialDate);
    function changeDate(nextDate) {
      onChange(nextDate);
      setDate(nextDate);
    }
    return (
      <>
        <DateField value={date} onChange={changeDate} hasStepButtons />
        <Button label="Reset" onPress={() => setDate(initialDate)} />
      </>
    );
  }
  renderWithProviders(<Form />, options);
  return onChange;
}

const typeDate = (text) => fireEvent.changeText(screen.getByLabelText('Date'), text);
const pressControl = (label) => fireEvent.press(screen.getByLabelText(label));

async function openCalendar() {
  pressControl('Open calendar');
  await act(() => jest.advanceTimersByTimeAsync(TRANSITION_DURATION_MS * 2));
}

async function openYearPage() {
  await openCalendar();
  pressControl(/choose a year/);
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2024, 5, 1, 23, 59, 30) }));

test('shows the date in the interface language', () => {
  renderDateField('2025-01-10', { language: 'zh' });

  expect(screen.getByLabelText('日期')).toHaveDisplayValue('2025年1月10日');
});

test('keeps typed text until the field loses focus', () => {
  const onChange = renderDateField('2024-06-01');

  typeDate('2025/1/10');
  expect(onChange).toHaveBeenLastCalledWith('2025-01-10');
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('2025/1/10');

  fireEvent(screen.getByLabelText('Date'), 'blur');
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('10 Jan 2025');
});

test.each([
  ['2025-02-30', 'That month has days 1 to 28.'],
  ['1599-01-01', 'The year must be from 1600 to 3000.'],
  ['3001-01-01', 'The year must be from 1600 to 3000.'],
  ['01/02/2025', /could be either way round/],
])('reports null and names the cause for %s', (text, message) => {
  const onChange = renderDateField('2024-06-01');

  typeDate(text);
  fireEvent(screen.getByLabelText('Date'), 'blur');

  expect(onChange).toHaveBeenLastCalledWith(null);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
});

test('a value set from outside replaces invalid text', () => {
  renderDateField('2024-06-01');
  typeDate('soon');

  pressControl('Reset');

  expect(screen.getByLabelText('Date')).toHaveDisplayValue('1 Jun 2024');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('steps by one day', () => {
  const onChange = renderDateField('2024-02-28');

  pressControl('Next day');

  expect(onChange).toHaveBeenLastCalledWith('2024-02-29');
});

test('cannot step or page out of the range', async () => {
  renderDateField('1600-01-01');
  expect(screen.getByLabelText('Previous day')).toBeDisabled();

  await openCalendar();
  expect(screen.getByLabelText('Previous month')).toBeDisabled();
});

test('pages by centuries to the last day of the range', async () => {
  const onChange = renderDateField('2950-06-01');
  await openYearPage();

  ['Forward 100 years', '3000', 'Dec', '31 Dec 3000'].forEach(pressControl);

  expect(onChange).toHaveBeenLastCalledWith('3000-12-31');
});

test('jumps to a typed year', async () => {
  const onChange = renderDateField('2024-06-01');
  await openYearPage();

  fireEvent.changeText(screen.getByLabelText('Go to year'), '1600');
  ['Feb', '29 Feb 1600'].forEach(pressControl);

  expect(onChange).toHaveBeenLastCalledWith('1600-02-29');
});

test('refuses a typed year outside the range', async () => {
  renderDateField('2024-06-01');
  await openYearPage();

  fireEvent.changeText(screen.getByLabelText('Go to year'), '1599');

  expect(screen.getByRole('alert')).toHaveTextContent('The year must be from 1600 to 3000.');
});

test('Today is the new day after midnight', async () => {
  const onChange = renderDateField('2020-01-01');
  await openCalendar();

  act(() => jest.advanceTimersByTime(60_000));
  pressControl('Today');

  expect(onChange).toHaveBeenLastCalledWith('2024-06-02');
});
