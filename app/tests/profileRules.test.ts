import { checkValues, valuesOfNew } from '../src/components/profileEditor/editorValues';
import { heightFromCm, heightFromFeet, readHeight } from '../src/components/profiles/height';
import { stopsBetween, tellPath } from '../src/components/profiles/pathStory';
import { arrangedIds } from '../src/services/photos/photoChanges';

test.each([
  ['5', '4', 163],
  [' ५ ', '११', 180],
  ['6', '', 183],
  ['', '', null],
])('%s ft %s in is %s cm', (feet, inches, cm) => {
  expect(readHeight(heightFromFeet(feet, inches))).toEqual({ cm });
});

test.each([
  ['5.4', ''],
  ['5', '12'],
  ['', '4'],
  ['2', '0'],
  ['165', ''],
])('%s ft %s in is refused, not guessed at', (feet, inches) => {
  expect(readHeight(heightFromFeet(feet, inches)).fault).toMatch(/whole feet/);
});

test('a height in centimetres is unchanged by being shown in feet', () => {
  const height = heightFromCm('164', 'imperial');
  expect([height.feet, height.inches, readHeight(height).cm]).toEqual(['5', '5', 164]);
});

describe('a profile for someone else', () => {
  const occasion = { isNew: true, isPublic: false, setsBirthDate: true, today: '2026-03-15' };
  const check = (typed, changes = {}) => {
    const son = {
      relation: 'son',
      displayName: 'Karthik',
      subjectHash: { phone: '+919876543210' },
      subjectAgreed: true,
    };
    return checkValues(valuesOfNew({ ...son, ...typed }, 'Lakshmi'), { ...occasion, ...changes });
  };

  test('is accepted from the eighteenth birthday, and not a day sooner', () => {
    expect(check({ birthDate: '2008-03-15' }).fields).toMatchObject({ gender: 'male', seeking: 'female' });
    expect(check({ birthDate: '2008-03-16' })).toEqual({
      faults: { birthDate: expect.stringMatching(/adults only/) },
    });
  });

  test('names every fault at once when it is published', () => {
    const { faults } = check({ subjectHash: null, subjectAgreed: false, city: 'Pune' }, { isPublic: true });
    expect(Object.keys(faults).sort().join(' ')).toBe(
      'birthDate education heightCm maritalStatus motherTongue occupation religion subjectAgreed subjectHash',
    );
  });
});

test('photo changes still apply after someone else added and removed photos', () => {
  const changes = { added: [{ id: 'new', file: 'new.jpg' }], removed: ['b'], order: ['new', 'gone', 'a'] };
  expect(arrangedIds(['a', 'b', 'theirs'], changes)).toEqual(['new', 'a', 'theirs']);
});

describe('the path', () => {
  const people = (...names) => names.map((name) => ({ userId: name, name }));
  const labels = (path) => stopsBetween(path).map((step) => step.map(({ label }) => label));

  test('has an unnamed step for each person who may not be shown', () => {
    const path = { degree: 3, connectors: [], connectorCount: 0, name: 'Ravi' };
    expect(labels(path)).toEqual([['Someone you know'], ['Someone they know']]);
    expect(tellPath(path)).toBe('Someone you know has a contact who knows Ravi.');
  });

  test('counts the connectors that it has no room to name', () => {
    const path = { degree: 2, connectors: people('A', 'B', 'C', 'D', 'E'), connectorCount: 9, name: 'Ravi' };
    expect(labels(path)).toEqual([['A', 'B', '7 more']]);
    expect(tellPath(path)).toBe('You and Ravi both know A, B, C, D, E and 4 more.');
  });
});
