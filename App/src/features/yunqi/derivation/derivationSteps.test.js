import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { calculateYunqiYear, getCyclePatterns } from '../../../domain/yunqi';
import { createI18n } from '../../../i18n';
import { useYunqiText } from '../useYunqiText';
import { createDerivationSteps } from './derivationSteps';

const OPTIONS = {
  utcOffsetMinutes: 480,
  guestMovementOrder: 'suwen',
  movementStartRule: 'termOffset',
};

function createText(language) {
  const i18n = createI18n(language);
  const wrapper = ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
  return renderHook(useYunqiText, { wrapper }).result.current;
}

function createSteps(year, text) {
  return createDerivationSteps(calculateYunqiYear(year, OPTIONS), text, OPTIONS);
}

test('highlights the stem pair and the branch pair of the year', () => {
  const steps = createSteps(2024, createText('zh'));
  const findActiveCell = (stepId) =>
    steps.find(({ id }) => id === stepId).rows[0].find(({ isActive }) => isActive);

  expect(findActiveCell('annualMovement')).toMatchObject({ heading: '甲、己', label: '土' });
  expect(findActiveCell('sitian')).toMatchObject({ heading: '辰、戌', label: '太阳寒水' });
});

test.each(['en', 'zh'])('leaves no locale key or placeholder in any year, in %s', (language) => {
  const text = createText(language);

  const steps = getCyclePatterns(2026).flatMap(({ year }) => createSteps(year, text));

  expect(JSON.stringify(steps)).not.toMatch(/[a-z]\.[a-z\d]|\{\{|undefined/i);
});
