import { toCalendarDate } from '../src/components/common/calendarDate';
import { t } from '../src/i18n';

test('plurals work without Intl.PluralRules, as on Hermes', () => {
  const missing = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });
  expect([1, 2].map((count) => t('common.mutualContacts', { count }))).toEqual([
    'via 1 mutual contact',
    'via 2 mutual contacts',
  ]);
  expect(missing).toHaveBeenCalled();
  missing.mockRestore();
});

test.each(["D'Souza & <Sons>", '$t(common.back)', '{{name}}', '$& $1'])('the name %s stays text', (name) => {
  expect(t('safety.blockName', { name })).toBe(`Block ${name}`);
});

test('a picked day is the same calendar date at either end of it', () => {
  const picks = [new Date(2000, 0, 1, 0, 0), new Date(2000, 0, 1, 23, 59)];
  expect(picks.map(toCalendarDate)).toEqual(['2000-01-01', '2000-01-01']);
});
