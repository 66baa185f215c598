import type { GearItem } from '~/features/gear';

import type { Localize } from './layouts';
import { getSampleId } from './sampleId';

type SampleGear = Omit<GearItem, 'quantity' | 'notes'> & Partial<GearItem>;

export function createSampleGear(localize: Localize): GearItem[] {
  // prettier-ignore
  const gear: SampleGear[] = [
    { id: 'tent', category: 'shelter', name: localize('Dome tent', '圓頂帳'), kind: 'tent', widthM: 3, lengthM: 3, heightM: 1.8 },
    { id: 'tarp', category: 'shelter', name: localize('Square tarp', '方形天幕'), kind: 'tarp', widthM: 4.4, lengthM: 4.4, heightM: 2.2, notes: localize('Poles are in the long bag.', '營柱收在長袋裡。') },
    { id: 'pegs', category: 'shelter', name: localize('Steel pegs', '鍛造營釘'), quantity: 16 },
    { id: 'sleeping-bag', category: 'sleeping', name: localize('Sleeping bag', '睡袋'), quantity: 3 },
    { id: 'cot', category: 'sleeping', name: localize('Cot', '行軍床'), kind: 'custom', variant: 'cot', widthM: 0.7, lengthM: 1.9, heightM: 0.4 },
    { id: 'stove', category: 'kitchen', name: localize('Twin burner', '雙口爐') },
    { id: 'cooler', category: 'kitchen', name: localize('Cooler', '冰桶'), kind: 'custom', variant: 'cooler', widthM: 0.6, lengthM: 0.4, heightM: 0.4 },
    { id: 'gas', category: 'kitchen', name: localize('Gas canister', '瓦斯罐'), quantity: 3 },
    { id: 'table', category: 'furniture', name: localize('Roll-top table', '蛋捲桌'), kind: 'table', widthM: 1.2, lengthM: 0.7, heightM: 0.7 },
    { id: 'chair', category: 'furniture', name: localize('Low chair', '露營椅'), kind: 'chair', quantity: 5, widthM: 0.6, lengthM: 0.6, heightM: 0.8 },
    { id: 'lantern', category: 'lighting', name: localize('Lantern', '營燈'), quantity: 2 },
    { id: 'first-aid', category: 'other', name: localize('First-aid kit', '急救包') },
  ];
  return gear.map((item) => ({
    quantity: 1,
    notes: '',
    ...item,
    id: getSampleId(`gear-${item.id}`),
  }));
}
