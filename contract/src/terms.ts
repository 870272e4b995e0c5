import { tidyLine } from './text';

export type TermKind = 'city' | 'religion' | 'motherTongue' | 'community';

// Each entry is the usual name, then the other names that mean the same.
const KNOWN: Record<TermKind, string[]> = {
  city: [
    ...['Mumbai|Bombay|मुंबई', 'Delhi|New Delhi|Dilli|दिल्ली', 'Bengaluru|Bangalore|Bengalooru|ಬೆಂಗಳೂರು'],
    ...['Hyderabad|హైదరాబాద్', 'Chennai|Madras|சென்னை', 'Kolkata|Calcutta|কলকাতা', 'Pune|Poona|पुणे'],
    ...['Ahmedabad|Amdavad|અમદાવાદ', 'Jaipur|जयपुर', 'Lucknow|लखनऊ', 'Kochi|Cochin', 'Chandigarh', 'Surat'],
    ...[
      'Gurugram|Gurgaon',
      'Noida',
      'Indore',
      'Nagpur',
      'Nashik|Nasik',
      'Vadodara|Baroda',
      'Bhopal',
      'Patna',
    ],
    ...['Coimbatore|Kovai', 'Madurai', 'Mysuru|Mysore', 'Mangaluru|Mangalore', 'Belagavi|Belgaum', 'Thane'],
    ...['Thiruvananthapuram|Trivandrum', 'Kozhikode|Calicut', 'Thrissur|Trichur', 'Hubballi|Hubli', 'Kanpur'],
    ...['Visakhapatnam|Vizag', 'Vijayawada', 'Varanasi|Banaras|Benares', 'Prayagraj|Allahabad', 'Amritsar'],
    ...['Tiruchirappalli|Trichy', 'Puducherry|Pondicherry', 'Guwahati|Gauhati', 'Bhubaneswar', 'Ludhiana'],
    ...['Panaji|Panjim', 'Dehradun', 'Shimla|Simla', 'Srinagar', 'Ranchi', 'Raipur', 'Dubai', 'Singapore'],
  ],
  religion: [
    ...['Hindu|Hinduism|हिंदू|हिन्दू', 'Muslim|Islam', 'Christian|Christianity', 'Sikh|Sikhism', 'Jain|Jainism'],
    ...['Buddhist|Buddhism', 'Parsi|Parsee|Zoroastrian', 'Jewish|Judaism', 'No religion|None'],
  ],
  motherTongue: [
    ...['Hindi|हिंदी|हिन्दी', 'Bengali|Bangla|বাংলা', 'Marathi|मराठी', 'Telugu|తెలుగు', 'Tamil|Tamizh|தமிழ்'],
    ...['Gujarati|ગુજરાતી', 'Urdu|اردو', 'Kannada|ಕನ್ನಡ', 'Odia|Oriya|ଓଡ଼ିଆ', 'Malayalam|മലയാളം'],
    ...['Punjabi|Panjabi|ਪੰਜਾਬੀ', 'Assamese|Asamiya', 'Maithili', 'Bhojpuri', 'Marwari|Marwadi', 'Konkani'],
    ...['Sindhi', 'Kashmiri', 'Nepali', 'Tulu', 'Manipuri|Meitei', 'English'],
  ],
  community: [],
};

function fold(text: string): string {
  return tidyLine(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s.'’-]/g, '');
}

function namesOf(kind: TermKind): string[][] {
  return KNOWN[kind].map((entry) => entry.split('|'));
}

const usualKeys = new Map(
  (Object.keys(KNOWN) as TermKind[]).flatMap((kind) =>
    namesOf(kind).flatMap((names) => names.map((name) => [`${kind}:${fold(name)}`, fold(names[0] ?? name)])),
  ) as [string, string][],
);

/** Equal for two spellings of one city, religion, language or community. */
export function termKey(kind: TermKind, text: string): string {
  const folded = fold(text);
  return usualKeys.get(`${kind}:${folded}`) ?? folded;
}

/** The usual names of the known terms that any name starting with the typed text stands for. */
export function suggestTerms(kind: TermKind, typed: string): string[] {
  const start = fold(typed);
  return namesOf(kind)
    .filter((names) => names.some((name) => fold(name).startsWith(start)))
    .flatMap((names) => names.slice(0, 1));
}
