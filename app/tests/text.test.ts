import { toCalendarDate } from '../src/components/common/calendarDate';
import { t } from '../src/i18n';
import { scrubEvent } from '../src/services/crashReports';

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

test('crash reports keep the stack, and no number, token or message', () => {
  const secret = '+919876543210 Bearer abc123 see you at six';
  const stacktrace = { frames: [{ function: 'deliver', lineno: 7 }] };
  const scrubbed = scrubEvent({
    message: secret,
    user: { id: secret },
    extra: { secret },
    request: { headers: { Authorization: secret } },
    exception: { values: [{ type: 'TypeError', value: secret, stacktrace }] },
    breadcrumbs: [{ category: 'xhr', message: secret, data: { url: secret } }],
  });
  expect(JSON.stringify(scrubbed)).not.toMatch(/9876543210|abc123|see you/);
  expect(scrubbed.exception.values).toEqual([{ type: 'TypeError', stacktrace }]);
});
