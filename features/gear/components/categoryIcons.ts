import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import BedSingle from 'lucide-react-native/icons/bed-single';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Package from 'lucide-react-native/icons/package';
import Tent from 'lucide-react-native/icons/tent';

import type { GearCategory } from '../model/gearItem';

export const categoryIcons: Record<GearCategory, LucideIcon> = {
  shelter: Tent,
  sleeping: BedSingle,
  kitchen: CookingPot,
  furniture: Armchair,
  lighting: Flashlight,
  other: Package,
};
