export const DEAL_TYPES = ['rent', 'buy'] as const;
export type DealType = (typeof DEAL_TYPES)[number];

export const VISIBILITIES = ['private', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const PARTY_TYPES = ['agent', 'landlord', 'none'] as const;
export type PartyType = (typeof PARTY_TYPES)[number];

/** 公寓, 華廈, 電梯大樓 and 透天厝. */
export const BUILDING_TYPES = ['walk_up', 'mid_rise', 'high_rise', 'townhouse'] as const;
export type BuildingType = (typeof BUILDING_TYPES)[number];

/** 整層住家, 獨立套房, 分租套房 and 雅房. */
export const RENTAL_TYPES = ['whole_home', 'studio', 'shared_suite', 'room'] as const;
export type RentalType = (typeof RENTAL_TYPES)[number];

export const DECISION_STATUSES = ['viewed', 'shortlisted', 'negotiating', 'rejected', 'signed'] as const;
export type DecisionStatus = (typeof DECISION_STATUSES)[number];

export const UPLOAD_STATES = ['pending', 'uploaded', 'failed'] as const;
export type UploadState = (typeof UPLOAD_STATES)[number];

/** An item without an answer is "not checked". */
export const CHECKLIST_ANSWERS = ['ok', 'problem', 'not_applicable'] as const;
export type ChecklistAnswer = (typeof CHECKLIST_ANSWERS)[number];

/** The item keys of both checklists. The two checklists share the answer to a key that is in both. */
export const CHECKLIST_KEYS = [
  'appliances',
  'bathroom_ventilation',
  'building_management',
  'common_areas',
  'concrete_condition',
  'daylight',
  'deposit',
  'disclosure',
  'financing',
  'fire_safety',
  'floor_plan',
  'house_rules',
  'illegal_additions',
  'land_registry',
  'laundry',
  'legal_structure',
  'market_price',
  'natural_hazards',
  'nearby_amenities',
  'noise',
  'orientation',
  'ownership',
  'parking',
  'partitions',
  'pipes_and_wiring',
  'plumbing',
  'rent_subsidy',
  'security',
  'service_areas',
  'soundproofing',
  'structural_condition',
  'transit',
  'undesirable_facilities',
  'usable_space',
  'utility_fees',
  'ventilation',
  'waste_collection',
  'water_heater',
  'water_leaks',
] as const;
export type ChecklistKey = (typeof CHECKLIST_KEYS)[number];
