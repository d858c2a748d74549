// A cell's text has one line for each facility: type index, latitude, longitude and name, separated by tabs.
import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';
import range from 'lodash/range.js';
import {calculateMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE} from '../geography/distance.ts';
import type {Location} from '../geography/location.ts';
import {FACILITY_TYPES, type FacilityDataset, type FacilityRecord, type FacilityType} from './facility.ts';

/** A cell is about 1 km wide, so a 500 m lookup usually reads four. */
const CELLS_PER_DEGREE = 100;

export function buildFacilityDataset(records: readonly FacilityRecord[]): FacilityDataset {
  const recordsByCellKey = groupBy(records, ({latitude, longitude}) =>
    formatCellKey(getCellIndex(latitude), getCellIndex(longitude)),
  );
  return mapValues(recordsByCellKey, (cellRecords) => cellRecords.map(formatLine).join('\n'));
}

/** Parses the cells that overlap a circle. The result also contains records beyond `radiusMeters`. */
export function readRecordsAround(dataset: FacilityDataset, center: Location, radiusMeters: number): FacilityRecord[] {
  const rowIndexes = listCellIndexes(center.latitude, radiusMeters / METERS_PER_LATITUDE_DEGREE);
  const columnIndexes = listCellIndexes(
    center.longitude,
    radiusMeters / calculateMetersPerLongitudeDegree(center.latitude),
  );
  return rowIndexes
    .flatMap((rowIndex) => columnIndexes.map((columnIndex) => formatCellKey(rowIndex, columnIndex)))
    .flatMap((cellKey) => dataset[cellKey]?.split('\n') ?? [])
    .map(parseLine);
}

function getCellIndex(degrees: number): number {
  return Math.floor(degrees * CELLS_PER_DEGREE);
}

function listCellIndexes(centerDegrees: number, radiusDegrees: number): number[] {
  return range(getCellIndex(centerDegrees - radiusDegrees), getCellIndex(centerDegrees + radiusDegrees) + 1);
}

function formatCellKey(rowIndex: number, columnIndex: number): string {
  return `${rowIndex},${columnIndex}`;
}

function formatLine({type, latitude, longitude, name}: FacilityRecord): string {
  return [FACILITY_TYPES.indexOf(type), latitude, longitude, name.replace(/[\t\r\n]+/g, ' ')].join('\t');
}

function parseLine(line: string): FacilityRecord {
  const [typeIndex, latitude, longitude, name = ''] = line.split('\t');
  const type = FACILITY_TYPES[Number(typeIndex)] as FacilityType;
  return {name, type, latitude: Number(latitude), longitude: Number(longitude)};
}
