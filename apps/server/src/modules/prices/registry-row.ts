import type {DealType} from '@viewing-notes/domain/notes/note-enums';

/** Year 1 of the Republic of China (ROC) calendar is 1912. */
export const ROC_YEAR_OFFSET = 1911;

/** The raw text of the registry columns that the import reads. Areas are in m², dates in the ROC calendar. */
export interface RegistryFields {
  id: string;
  district: string;
  subject: string;
  address: string;
  transactedOn: string;
  completedOn: string;
  buildingType: string;
  floor: string;
  totalFloors: string;
  price: string;
  area: string;
  parkingPrice: string;
  parkingArea: string;
  remarks: string;
  rentalType?: string;
  rentalService?: string;
}

export interface RegistryRow {
  dealType: DealType;
  city: string;
  /** Null when the row and the header differ in their number of columns. */
  fields: RegistryFields | null;
}

const SHARED_COLUMN_NAMES = {
  id: '編號',
  district: '鄉鎮市區',
  subject: '交易標的',
  address: '土地位置建物門牌',
  completedOn: '建築完成年月',
  buildingType: '建物型態',
  totalFloors: '總樓層數',
  remarks: '備註',
};

/** The header of each field's column. */
export const COLUMN_NAMES: Record<DealType, RegistryFields> = {
  buy: {
    ...SHARED_COLUMN_NAMES,
    transactedOn: '交易年月日',
    floor: '移轉層次',
    price: '總價元',
    area: '建物移轉總面積平方公尺',
    parkingPrice: '車位總價元',
    parkingArea: '車位移轉總面積平方公尺',
  },
  rent: {
    ...SHARED_COLUMN_NAMES,
    transactedOn: '租賃年月日',
    floor: '租賃層次',
    price: '總額元',
    area: '建物總面積平方公尺',
    parkingPrice: '車位總額元',
    parkingArea: '車位面積平方公尺',
    rentalType: '出租型態',
    rentalService: '租賃住宅服務',
  },
};
