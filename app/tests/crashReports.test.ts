import { scrubbing } from '../src/services/crashReports';

const secret = '+919876543210 Bearer abc123 see you at six';
const leak = /9876543210|abc123|see you/;

test('an event keeps the stack, and no number, token or message', () => {
  const { beforeSend, enableNative } = scrubbing;
  const stacktrace = { frames: [{ function: 'deliver', lineno: 7 }] };
  const sent = beforeSend({
    message: secret,
    transaction: secret,
    user: { id: secret },
    tags: { secret },
    extra: { secret },
    contexts: { state: { secret } },
    request: { url: secret, data: secret, headers: { Authorization: secret } },
    exception: { values: [{ type: 'TypeError', value: secret, stacktrace }] },
    breadcrumbs: [{ category: 'xhr', message: secret, data: { url: secret } }],
  });
  expect(JSON.stringify(sent)).not.toMatch(leak);
  expect(sent.exception.values).toEqual([{ type: 'TypeError', stacktrace }]);
  expect(enableNative).toBe(false);
});

test.each(['console', 'xhr', 'touch', 'navigation'])(
  'a %s breadcrumb keeps only its kind and time',
  (category) => {
    const { beforeBreadcrumb } = scrubbing;
    const kept = beforeBreadcrumb({ category, timestamp: 5, message: secret, data: { arguments: [secret] } });
    expect(kept).toEqual({ category, timestamp: 5 });
  },
);
