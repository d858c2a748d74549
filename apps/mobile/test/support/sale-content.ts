/** TWD 1,003,676 per ping without parking, and TWD 846,591 with it. */
export const SALE = {
  title: 'Park view',
  dealType: 'buy',
  price: 29_800_000,
  areaPing: 35.2,
  parkingPrice: 2_500_000,
  parkingAreaPing: 8,
  interiorAreaPing: 18.5,
  city: '臺北市',
  district: '大安區',
  address: '信義路三段147號',
};
