import {parseAddress} from '../geography/address.ts';
import {CITIES} from '../geography/districts.ts';
import type {Language} from '../language.ts';
import type {ListingFields} from './listing-fields.ts';

/**
 * Suggests a title such as 大安區羅斯福路三段 3房. Other users see the title of a public note, so it names no lane or
 * house number.
 */
export function suggestTitle(fields: ListingFields, language: Language): string {
  const {road, section} = parseAddress(fields.address ?? '');
  const street = `${road ?? ''}${section?.endsWith('段') ? section : ''}`;
  return language === 'en' ? formatEnglishTitle(fields, street) : formatChineseTitle(fields, street);
}

function formatChineseTitle({district, bedroomCount, areaPing, dealType}: ListingFields, street: string): string {
  const area = areaPing === null ? '' : `${areaPing}坪`;
  const subject = `${district ?? ''}${street}` || (dealType === 'buy' ? '待售物件' : '出租物件');
  return `${subject} ${bedroomCount ? `${bedroomCount}房` : area}`.trim();
}

function formatEnglishTitle({district, bedroomCount, areaPing, dealType}: ListingFields, street: string): string {
  const area = areaPing === null ? '' : `${areaPing}-ping`;
  const size = bedroomCount ? `${bedroomCount}-bedroom` : area;
  const home = size === '' ? 'Home' : `${size} home`;
  const districtName = CITIES.flatMap((city) => city.districts).find(({name}) => name === district)?.englishName;
  const location = [street, districtName].filter(Boolean).join(', ');
  if (location === '') {
    return `${home} for ${dealType === 'buy' ? 'sale' : 'rent'}`;
  }
  return `${home} ${street === '' ? 'in' : 'on'} ${location}`;
}
