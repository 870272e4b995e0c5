import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  ageOn,
  api,
  birthDate,
  dateInIndia,
  firstNameOf,
  midnightInIndia,
  mobileNumbersIn,
  personName,
  phoneNumber,
  profileFields,
  signInCode,
  spellOutDate,
  suggestTerms,
  termKey,
} from '../src';
import savedNumbers from './phone-numbers.json';

const refusal = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('phone numbers', () => {
  it.each(savedNumbers)('reads $saved', ({ saved, numbers }) => {
    expect(mobileNumbersIn(saved)).toEqual(numbers);
  });

  it.each(['௯௮௭௬௫௪௩௨௧௦', '૯૮૭૬૫૪૩૨૧૦', '98765/43210', '98765–43210', '020 2612 3456; 9876543210'])(
    'finds the mobile number in %s',
    (saved) => expect(mobileNumbersIn(saved)).toEqual(['+919876543210']),
  );

  it('follows the chosen default country', () => {
    expect(mobileNumbersIn('050 123 4567', 'AE')).toEqual(['+971501234567']);
  });

  it('wants exactly one number for signing in', () => {
    expect(refusal(phoneNumber(), '9876543210 / 9123456780')).toMatch(/one number/);
    expect(refusal(phoneNumber(), '020 2612 3456')).toMatch(/mobile number/);
  });

  it('refuses more than 10,000 contacts by naming the limit', () => {
    const hashes = Array(10_001).fill('a'.repeat(64));
    expect(refusal(api.syncContacts.body, { hashes })).toMatch(/10,000/);
  });
});

describe('sign-in codes', () => {
  it.each(['123456', '१२३४५६', '123 456', ' 123-456\n'])('reads %j as 123456', (typed) => {
    expect(signInCode.parse(typed)).toBe('123456');
  });

  it('says how long a code is', () => expect(refusal(signInCode, '12345')).toMatch(/6 digits/));
});

describe('dates', () => {
  it.each(['1962-03-15', '15/03/1962', '15.3.1962', '15 march 1962', 'Mar 15th, 1962', ' १५-०३-१९६२ '])(
    'reads %j as 15 March 1962',
    (typed) => expect(birthDate.parse(typed)).toBe('1962-03-15'),
  );

  it('names both readings of an ambiguous date', () => {
    expect(refusal(birthDate, '01/02/2000')).toMatch(/1 February 2000 or 2 January 2000/);
  });

  it.each(['2001-02-29', '1990-13-01', '15/03/62', '2000-01-01T00:00:00Z'])('refuses %s', (typed) => {
    expect(refusal(birthDate, typed)).toMatch(/no such date/);
  });

  it.each(['', undefined])('refuses a date that was not chosen', (typed) => {
    expect(refusal(birthDate, typed)).toBe('Choose a birth date.');
  });

  it('reads back whatever it spells out', () => {
    const days = fc.date({ min: new Date('1910-01-01'), max: new Date('2030-01-01'), noInvalidDate: true });
    fc.assert(
      fc.property(days.map(dateInIndia), (day) => {
        expect([birthDate.parse(day), birthDate.parse(spellOutDate(day))]).toEqual([day, day]);
      }),
      { seed: 1 },
    );
  });

  it('makes someone born on 29 February 18 on 1 March', () => {
    expect([ageOn('2008-02-29', '2026-02-28'), ageOn('2008-02-29', '2026-03-01')]).toEqual([17, 18]);
  });

  it('changes day at midnight in India', () => {
    expect(dateInIndia(new Date('2026-01-01T18:29:59Z'))).toBe('2026-01-01');
    expect(dateInIndia(new Date('2026-01-01T18:30:00Z'))).toBe('2026-01-02');
    expect(midnightInIndia('2026-01-02').toISOString()).toBe('2026-01-01T18:30:00.000Z');
  });
});

describe('text', () => {
  it.each(['प्रिया शर्मा', 'மீனா', 'عائشة', "D'Souza", 'ശ്രീജന്\u200d'])('keeps the name %s', (name) => {
    expect(personName(80).parse(name)).toBe(name);
  });

  it('drops stray spaces and invisible marks', () => {
    expect(personName(80).parse('\u202e  Asha \u0000\n Rao\ud800 ')).toBe('Asha Rao');
    expect(refusal(personName(80), ' \u200b ')).toMatch(/at least one letter/);
  });

  it('skips titles and initials in a first name', () => {
    expect(['Dr. K. S. Meera Nair', 'Asha', 'A.R. Rahim'].map(firstNameOf)).toEqual([
      'Meera',
      'Asha',
      'Rahim',
    ]);
  });

  it('reads a height in other digits', () => expect(profileFields.shape.heightCm.parse(' १६८')).toBe(168));

  it('matches cities by any well-known name', () => {
    expect(termKey('city', '  BANGALORE ')).toBe(termKey('city', 'Bengaluru'));
    expect(termKey('city', 'navi  mumbai')).toBe(termKey('city', 'Navi Mumbai'));
    expect(termKey('city', 'Navi Mumbai')).not.toBe(termKey('city', 'Mumbai'));
    expect(suggestTerms('city', 'bomb')).toEqual(['Mumbai']);
  });
});
