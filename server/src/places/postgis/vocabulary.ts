/** Words that people type for a tag value, besides the value's own words. */
export const CATEGORY_SYNONYMS = new Map<string, string>([
  ['aerodrome', 'airport'],
  ['alcohol', 'liquor store wine'],
  ['atm', 'atms cash machine cashpoint'],
  ['bakery', 'bakeries bread'],
  ['bank', 'banks'],
  ['bar', 'bars pub drinks'],
  ['bicycle', 'bike shop'],
  ['bicycle_rental', 'bike'],
  ['books', 'bookshop bookstore'],
  ['cafe', 'cafes coffee shop'],
  ['chemist', 'drugstore'],
  ['cinema', 'movies'],
  ['convenience', 'store grocery groceries'],
  ['fast_food', 'takeaway'],
  ['fitness_centre', 'gym center'],
  ['fuel', 'gas petrol station'],
  ['hairdresser', 'barber haircut'],
  ['hotel', 'hotels'],
  ['mall', 'shopping centre center'],
  ['museum', 'museums'],
  ['parking', 'car park'],
  ['pharmacy', 'pharmacies chemist drugstore'],
  ['place_of_worship', 'church mosque synagogue temple'],
  ['pub', 'pubs bar beer'],
  ['restaurant', 'restaurants food'],
  ['station', 'train railway metro'],
  ['subway_entrance', 'metro station underground'],
  ['supermarket', 'supermarkets grocery groceries store'],
  ['theatre', 'theater'],
  ['toilets', 'wc restroom bathroom'],
]);

/** Pairs of a word and an abbreviation of it. Either one in a query matches the other in a name. */
const ABBREVIATIONS = [
  ['saint', 'st'],
  ['sint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['road', 'rd'],
  ['lane', 'ln'],
  ['court', 'ct'],
  ['boulevard', 'blvd'],
  ['boulevard', 'bd'],
  ['avenida', 'avda'],
  ['highway', 'hwy'],
  ['parkway', 'pkwy'],
  ['mount', 'mt'],
  ['fort', 'ft'],
  ['doctor', 'dr'],
  ['professor', 'prof'],
  ['centre', 'center'],
];

export function listEquivalentWords(word: string): string[] {
  return ABBREVIATIONS.filter(pair => pair.includes(word))
    .flat()
    .filter(otherWord => otherWord !== word);
}

/** Words that a query may contain although the place does not: "pharmacy near me", "Jack and Jones". */
export const FILLER_WORDS = new Set(
  'a and at closest in me near nearby nearest of on the to'.split(' '),
);
