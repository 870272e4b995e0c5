import cases from '../../../contract/tests/phone-numbers.json';
import { entriesInList } from '../../src/services/contacts/pastedList';
import { entriesInVCard } from '../../src/services/contacts/vcard';

const [ASHA, RAVI] = ['+919876543210', '+919123456780'];
const asha = { name: 'Asha Rao', phones: [ASHA] };
const ravi = { name: 'Ravi', phones: [RAVI] };
const phonesIn = (entries) => entries.flatMap(({ phones }) => phones);
const card = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n');

describe('a pasted list', () => {
  test.each(cases)('reads "$saved" as an address book does', ({ saved, numbers }) => {
    expect(phonesIn(entriesInList(saved, 'IN'))).toEqual(numbers);
  });

  test.each([
    'Asha Rao 98765 43210\nRavi 91234 56780',
    'Asha Rao: +91 98765-43210, Ravi - 091234 56780',
    '98765 43210 Asha Rao; 9123456780 Ravi',
    '1. Asha Rao (98765 43210)\r\n\r\n2) Ravi <+91 91234 56780>\r\n',
    'Asha Rao ९८७६५ ४३२१० | Ravi ৯১২৩৪৫৬৭৮০',
    'Asha\tRao\t27\t9876543210\tPune\nRavi\t\t31\t9123456780\tGoa',
    'Asha Rao, asha9988776655@example.com, Mobile: 9876543210\nRavi, 020 2612 3456, 9123456780',
    '"Asha Rao","9,87,65,43,210"\nRavi,9123456780.00',
    'City,Phone,Name\nPune,9876543210,"Asha Rao"\n,,\nGoa,9123456780,Ravi',
    'Name,Notes,Mobile\r\nAsha Rao,"my ""aunt""\nPune",9876543210\r\nRavi,"",9123456780',
    '\ufeffFirst Name;Last Name;Notes;Mobile\nAsha;Rao;"aunt; Pune";9876543210\nRavi 91234 56780',
  ])('finds both names and numbers in %j', (text) => {
    expect(entriesInList(text, 'IN')).toEqual([asha, ravi]);
  });

  test.each([
    '9876543210 9123456780',
    '98765 43210 91234 56780',
    '+91 98765 43210 +91 91234 56780',
    '9876543210,9123456780',
  ])('tells the numbers of %j apart', (text) =>
    expect(phonesIn(entriesInList(text, 'IN'))).toEqual([ASHA, RAVI]),
  );

  test.each(['+44 98765 43210', '12/03/1996', '9876 5432 1098'])(
    'makes no Indian number out of %j',
    (text) => {
      expect(entriesInList(text, 'IN')).toEqual([{ name: text, phones: [] }]);
    },
  );

  test('reads numbers without a country code as the chosen country’s', () => {
    expect(phonesIn(entriesInList('050 123 4567, +91 98765 43210', 'AE'))).toEqual(['+971501234567', ASHA]);
  });
});

describe('a .vcf file', () => {
  test.each(cases)('reads "$saved" as an address book does', ({ saved, numbers }) => {
    expect(phonesIn(entriesInVCard(card(`TEL:${saved}`), 'IN'))).toEqual(numbers);
  });

  const android = card(
    'VERSION:2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:;=E0=A4=86=E0=',
    '=A4=88;;;',
    'FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=E0=A4=86=E0=',
    '=A4=88=',
    'TEL;HOME:020-2612-3456',
    'TEL;CELL;PREF:098765-43210',
    'PHOTO;ENCODING=BASE64;JPEG:/9j/9988776655',
    ' TEL/9988776655==',
    '',
  );

  test.each([
    ['as exported', android],
    ['with Unix line ends', android.replaceAll('\r', '')],
    ['with trailing spaces', android.replaceAll('\r', '  \r')],
    ['with a byte-order mark', `\ufeff${android}`],
  ])('from Android, %s, gives the name in its own script', (_, text) => {
    expect(entriesInVCard(text, 'IN')).toEqual([{ name: 'आई', phones: [ASHA] }]);
  });

  test('from an iPhone or Google gives grouped, folded and tel: numbers, and none from notes', () => {
    const cards = [
      card(
        'VERSION:3.0',
        'N:Rao;Asha;;;',
        'FN:',
        'item1.TEL;type=pref:+91 98765',
        ' 43210',
        'NOTE:9988776655',
      ),
      card('VERSION:4.0', 'fn:Ravi', 'TEL;VALUE=uri;TYPE="cell,x:y":tel:+91-91234-56780;ext=2'),
      card('VERSION:3.0', 'ORG:Rao\\, Sons;', 'EMAIL:shop@example.com'),
    ];
    expect(entriesInVCard(cards.join('\r\n'), 'IN')).toEqual([asha, ravi, { name: 'Rao, Sons', phones: [] }]);
  });
});
