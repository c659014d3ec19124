import { z } from 'zod';

import { imageUrl, partialDate, slug, text, unitId, unitType, webUrl } from './fields';

export const INSTITUTION_TYPES = [
  'governorship',
  'district_governorship',
  'metropolitan_municipality',
  'provincial_municipality',
  'district_municipality',
  'town_municipality',
  'special_provincial_administration',
  'water_administration',
  'disaster_directorate',
  'development_agency',
  'regional_court',
  'courthouse',
  'university',
  'state_hospital',
] as const;

export const institutionSchema = z.object({
  id: slug,
  unitType,
  unitId,
  type: z.enum(INSTITUTION_TYPES),
  subtype: z.enum(['seat', 'service_area', 'state', 'foundation', 'foundation_vocational_school']).nullable(),
  nameTr: text,
  website: webUrl.nullable(),
  sourceDate: partialDate.nullable(),
  /** `derived`: the unit name plus the type's standard suffix. */
  nameBasis: z.enum(['listed', 'derived']),
  /** `pattern`: an unverified URL built from the unit name. */
  websiteBasis: z.enum(['listed', 'pattern']).nullable(),
  coverUrl: imageUrl.nullable(),
});

export type InstitutionType = (typeof INSTITUTION_TYPES)[number];
export type Institution = z.infer<typeof institutionSchema>;
