import { useRecords } from '~/hooks/useDatabase';
import { useTranslation } from '~/hooks/useTranslation';

import { gearRecordType, type GearItem } from '../model/gearItem';
import { sortByCategoryAndName } from '../util/sortGear';

/** Every gear item, in category order and then by name. */
export function useGearLibrary(): GearItem[] {
  const { language } = useTranslation();
  return sortByCategoryAndName(useRecords(gearRecordType), language);
}
