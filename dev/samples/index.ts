import { addDays } from 'date-fns/addDays';

import type { Checklist } from '~/features/checklist';
import type { DiaryEntry } from '~/features/diary';
import type { GearItem } from '~/features/gear';
import type { Plan, PlanWithItems } from '~/features/plan';
import { arrangeItems } from '~/features/scene/util/arrangeItems';
import { toCalendarDate } from '~/lib/calendarDate';
import type { Language } from '~/lib/i18n/language';

import type { SeedData } from '../seed';
import { createSampleGear } from './gear';
import {
  createCoastLayout,
  createLakesideLayout,
  createRidgeLayout,
  createRiverLayout,
  type Localize,
  type SampleLayout,
} from './layouts';
import { getSampleId } from './sampleId';

const planningLeadDays = 30;

function createTrip(
  { items, ...site }: SampleLayout,
  tripDay: Date,
  fields: Pick<Plan, 'id' | 'name' | 'status'>,
  now: Date,
): PlanWithItems {
  const createdAt = addDays(tripDay < now ? tripDay : now, -planningLeadDays).toISOString();
  return {
    plan: {
      ...site,
      ...fields,
      tripDate: toCalendarDate(tripDay),
      createdAt,
      updatedAt: createdAt,
    },
    items: arrangeItems(fields.id, items).map((item) => ({ ...item, id: getSampleId(item.id) })),
  };
}

/** Two thirds of the library is packed. */
function createChecklist({ id: planId, createdAt }: Plan, gear: GearItem[]): Checklist {
  const checklistId = getSampleId('checklist');
  return {
    id: checklistId,
    planId,
    createdAt,
    entries: gear.map(({ id, name, category, quantity }, index) => ({
      id: getSampleId(`checklist-${index}`),
      checklistId,
      gearId: id,
      name,
      category,
      quantity,
      packed: index % 3 !== 2,
    })),
  };
}

function createDiaryEntry(trip: PlanWithItems, rating: number, notes: string): DiaryEntry {
  return {
    id: getSampleId(`${trip.plan.id}-entry`),
    planSnapshot: trip,
    visitDate: trip.plan.tripDate,
    notes,
    rating,
    photoUris: [],
    sourceImported: false,
  };
}

/** Trips before and after `now`, a gear library, a part-packed checklist and a diary. */
export function createSampleData(now: Date, language: Language): SeedData {
  const localize: Localize = (english, chinese) => (language === 'en' ? english : chinese);
  const createTripIn = (
    dayCount: number,
    createLayout: (localize: Localize) => SampleLayout,
    id: string,
    name: string,
    status: Plan['status'],
  ) =>
    createTrip(
      createLayout(localize),
      addDays(now, dayCount),
      { id: getSampleId(id), name, status },
      now,
    );

  const lake = createTripIn(
    2,
    createLakesideLayout,
    'lake',
    localize('Weekend at the lake', '湖畔週末團露'),
    'ready',
  );
  const coast = createTripIn(
    21,
    createCoastLayout,
    'coast',
    localize('Coast solo', '海邊單人露'),
    'draft',
  );
  const ridge = createTripIn(
    56,
    createRidgeLayout,
    'ridge',
    localize('Ridge campfire', '杉嶺營火夜'),
    'draft',
  );
  const river = createTripIn(
    -35,
    createRiverLayout,
    'river',
    localize('Down by the river', '溪邊玩水'),
    'archived',
  );
  const earlierLake = createTripIn(
    -362,
    createLakesideLayout,
    'earlier-lake',
    localize('First trip together', '三家首露'),
    'archived',
  );
  const earlierCoast = createTripIn(
    -120,
    createCoastLayout,
    'earlier-coast',
    localize('One night by the sea', '海邊的一晚'),
    'archived',
  );
  const gear = createSampleGear(localize);

  return {
    gear,
    plans: [lake, coast, ridge, river].map((trip) => ({ ...trip, draftVertices: [] })),
    checklists: [createChecklist(lake.plan, gear)],
    diary: [
      createDiaryEntry(
        river,
        4,
        localize(
          'Soft grass and easy pegs. The corner by the tree floods after rain, so keep the tent up the slope.',
          '草皮很軟，營釘好打。樹旁的角落下雨會積水，帳篷要搭在坡上。',
        ),
      ),
      createDiaryEntry(
        earlierCoast,
        3,
        localize(
          'Wind picked up after dark. Bring the long sand pegs next time.',
          '入夜後風變大，下次要帶沙地用的長營釘。',
        ),
      ),
      createDiaryEntry(
        earlierLake,
        5,
        localize(
          'The trees on the west side shaded the tarp all afternoon. Ask for B3 again.',
          '西側的樹整個下午都遮著天幕，完全沒有西曬。下次還要訂 B3。',
        ),
      ),
    ],
  };
}
