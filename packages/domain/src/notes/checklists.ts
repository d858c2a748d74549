import type {ChecklistAnswers} from './note-content.ts';
import type {ChecklistKey, DealType} from './note-enums.ts';

export const CHECKLIST_GROUPS = ['layout', 'build', 'surroundings', 'terms'] as const;
type ChecklistGroup = (typeof CHECKLIST_GROUPS)[number];

export const CHECKLISTS = {
  rent: {
    layout: ['daylight', 'ventilation', 'usable_space', 'bathroom_ventilation', 'laundry'],
    build: ['water_leaks', 'plumbing', 'partitions', 'appliances', 'water_heater', 'fire_safety'],
    surroundings: ['transit', 'noise', 'security', 'waste_collection', 'nearby_amenities'],
    terms: ['utility_fees', 'deposit', 'rent_subsidy', 'ownership', 'legal_structure', 'house_rules'],
  },
  buy: {
    layout: ['floor_plan', 'daylight', 'orientation', 'service_areas', 'usable_space'],
    build: [
      'water_leaks',
      'structural_condition',
      'concrete_condition',
      'pipes_and_wiring',
      'soundproofing',
      'common_areas',
    ],
    surroundings: ['transit', 'nearby_amenities', 'undesirable_facilities', 'natural_hazards', 'building_management'],
    terms: ['land_registry', 'disclosure', 'illegal_additions', 'parking', 'market_price', 'financing'],
  },
} as const satisfies Record<DealType, Record<ChecklistGroup, readonly ChecklistKey[]>>;

/** The eight items that the editor shows first. */
export const ESSENTIAL_CHECKLIST_KEYS: Record<DealType, readonly ChecklistKey[]> = {
  rent: [
    'daylight',
    'water_leaks',
    'plumbing',
    'partitions',
    'water_heater',
    'fire_safety',
    'utility_fees',
    'rent_subsidy',
  ],
  buy: [
    'daylight',
    'water_leaks',
    'structural_condition',
    'concrete_condition',
    'undesirable_facilities',
    'disclosure',
    'parking',
    'market_price',
  ],
};

/** The items whose `problem` answer is a red flag. */
const RED_FLAG_KEYS = {
  rent: ['water_leaks', 'water_heater', 'fire_safety', 'ownership', 'legal_structure'],
  buy: ['water_leaks', 'structural_condition', 'concrete_condition', 'land_registry', 'disclosure'],
} as const satisfies Record<DealType, readonly ChecklistKey[]>;

export type RedFlagKey = (typeof RED_FLAG_KEYS)[DealType][number];

export function listChecklistKeys(dealType: DealType): ChecklistKey[] {
  return CHECKLIST_GROUPS.flatMap((group) => CHECKLISTS[dealType][group]);
}

export function listRedFlags(dealType: DealType, answers: ChecklistAnswers): RedFlagKey[] {
  return RED_FLAG_KEYS[dealType].filter((key) => answers[key] === 'problem');
}
