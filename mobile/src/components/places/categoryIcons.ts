import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import BedDouble from 'lucide-react-native/icons/bed-double';
import Beer from 'lucide-react-native/icons/beer';
import Building2 from 'lucide-react-native/icons/building-2';
import Bus from 'lucide-react-native/icons/bus';
import Church from 'lucide-react-native/icons/church';
import Coffee from 'lucide-react-native/icons/coffee';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import Landmark from 'lucide-react-native/icons/landmark';
import Library from 'lucide-react-native/icons/library';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Signpost from 'lucide-react-native/icons/signpost';
import Theater from 'lucide-react-native/icons/theater';
import TrainFront from 'lucide-react-native/icons/train-front';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';

const CATEGORIES_BY_ICON: [LucideIcon, string[]][] = [
  [Banknote, ['atm', 'bureau_de_change']],
  [BedDouble, ['hotel', 'hostel', 'guest_house', 'motel']],
  [Beer, ['bar', 'pub', 'biergarten']],
  [Building2, ['building', 'office', 'company', 'apartments']],
  [Bus, ['bus_stop', 'bus_station']],
  [Church, ['place_of_worship', 'church', 'cathedral']],
  [Coffee, ['cafe', 'bakery']],
  [GraduationCap, ['school', 'college', 'university', 'kindergarten']],
  [Hospital, ['hospital', 'clinic', 'doctors', 'dentist']],
  [House, ['address']],
  [Landmark, ['bank', 'museum', 'townhall', 'monument', 'gallery']],
  [Library, ['library', 'books']],
  [Pill, ['pharmacy', 'chemist']],
  [ShoppingBag, ['mall', 'department_store', 'clothes', 'shoes', 'gift']],
  [ShoppingBasket, ['supermarket', 'convenience', 'marketplace']],
  [Signpost, ['street']],
  [Theater, ['theatre', 'cinema', 'arts_centre']],
  [TrainFront, ['station', 'train_station', 'halt', 'tram_stop', 'subway_entrance']],
  [Trees, ['park', 'garden', 'playground', 'nature_reserve']],
  [Utensils, ['restaurant', 'fast_food', 'food_court']],
];

const ICONS_BY_CATEGORY = new Map<string | null, LucideIcon>(
  CATEGORIES_BY_ICON.flatMap(([icon, categories]) =>
    categories.map(category => [category, icon] as const),
  ),
);

export function getCategoryIcon(category: string | null): LucideIcon {
  return ICONS_BY_CATEGORY.get(category) ?? MapPin;
}
