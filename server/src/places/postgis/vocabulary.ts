/** What people type for a tag value, besides the value itself. */
export const CATEGORY_SYNONYMS = new Map<string, string[]>(
  Object.entries({
    aerodrome: ['airport'],
    alcohol: ['liquor store', 'wine shop'],
    atm: ['atms', 'cash', 'cash machine', 'cashpoint'],
    bakery: ['bakeries', 'bread'],
    bank: ['banks'],
    bar: ['bars', 'pub', 'drinks'],
    bicycle: ['bike shop'],
    bicycle_rental: ['bike rental', 'city bike'],
    books: ['bookshop', 'bookstore', 'book shop', 'book store'],
    cafe: ['cafes', 'coffee', 'coffee shop'],
    chemist: ['drugstore'],
    cinema: ['movies', 'movie theater'],
    convenience: ['convenience store', 'grocery', 'groceries'],
    doctors: ['doctor'],
    fast_food: ['takeaway', 'food'],
    fitness_centre: ['gym', 'fitness'],
    fuel: ['gas', 'gas station', 'petrol', 'petrol station'],
    hairdresser: ['barber', 'haircut'],
    hotel: ['hotels'],
    mall: ['shopping centre', 'shopping mall'],
    museum: ['museums'],
    park: ['parks'],
    parking: ['car park'],
    pharmacy: ['pharmacies', 'chemist', 'drugstore', 'drug store'],
    place_of_worship: ['church', 'mosque', 'synagogue', 'temple'],
    pub: ['pubs', 'bar', 'beer'],
    restaurant: ['restaurants', 'food'],
    station: ['train', 'train station', 'railway station'],
    subway_entrance: ['metro', 'metro station', 'subway station', 'underground'],
    supermarket: ['supermarkets', 'grocery', 'groceries', 'grocery store'],
    theatre: ['theater'],
    toilets: ['toilet', 'wc', 'restroom', 'bathroom'],
    tram_stop: ['tram'],
  }),
);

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
