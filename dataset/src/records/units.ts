import { z } from 'zod';

import { count, districtId, imageUrl, provinceId, text, unitId, unitType, year } from './fields';

const unitFields = {
  name: text,
  aliases: z.array(text),
  areaKm2: z.number().nonnegative().nullable(),
  population: count,
  populationYear: year,
  municipalityCount: count.nullable(),
  neighborhoodCount: count.nullable(),
  villageCount: count.nullable(),
  seatLatitude: z.number().min(35).max(43),
  seatLongitude: z.number().min(25).max(45),
  coverUrl: imageUrl.nullable(),
};

const developmentRank = z.int().positive().nullable();
const developmentLevel = z.int().min(1).max(6).nullable();

export const provinceSchema = z.object({
  id: provinceId,
  ...unitFields,
  isoCode: text,
  region: text,
  regionEnglish: text,
  nuts2Code: text,
  isMetropolitan: z.boolean(),
  isCoastal: z.boolean(),
  phoneAreaCodes: z.array(z.string().regex(/^\d{3}$/, 'Expected a three-digit area code')),
  sege2017Rank: developmentRank,
  sege2017Level: developmentLevel,
});

export const districtSchema = z.object({
  id: districtId,
  provinceId,
  ...unitFields,
  isCentral: z.boolean(),
  sege2022Rank: developmentRank,
  sege2022Level: developmentLevel,
});

export const populationSchema = z.object({
  unitType,
  unitId,
  year,
  population: count,
  malePopulation: count.nullable(),
  femalePopulation: count.nullable(),
});

export type UnitType = z.infer<typeof unitType>;
export type Province = z.infer<typeof provinceSchema>;
export type District = z.infer<typeof districtSchema>;
export type PopulationRecord = z.infer<typeof populationSchema>;

/** Province ids have two digits and district ids four, so an id determines its type. */
export function getUnitType(id: string): UnitType {
  return id.length === 2 ? 'province' : 'district';
}
