export interface AreaColors {
  fill: string;
  stroke: string;
}

export interface MapColors {
  sea: string;
  land: string;
  province: AreaColors;
  district: AreaColors;
  /** Units outside the selected province. */
  muted: AreaColors;
  selection: AreaColors;
  noData: string;
  provinceBorder: string;
  focusBorder: string;
  label: string;
  contextLabel: string;
  seaLabel: string;
  halo: string;
  /** From the lowest class to the highest. Lightness alone orders each ramp, or each arm of `change`. */
  ramps: Record<'population' | 'density' | 'change' | 'development', string[]>;
}

export const lightMapColors: MapColors = {
  sea: '#D3E5F5',
  land: '#EEF1F5',
  province: { fill: '#AEBBFD', stroke: '#FFFFFF' },
  district: { fill: '#DAE1FF', stroke: '#FFFFFF' },
  muted: { fill: '#FAFBFD', stroke: '#D5DCE6' },
  selection: { fill: '#818CF8', stroke: '#1E1B4B' },
  noData: '#B4B4B0',
  provinceBorder: '#8E9BC4',
  focusBorder: '#4F46E5',
  label: '#0F172A',
  contextLabel: '#526078',
  seaLabel: '#3D6489',
  halo: '#FFFFFF',
  ramps: {
    population: ['#CDEFFD', '#8AD7FB', '#38B3F0', '#0B7FC0', '#0A4F7C'],
    density: ['#E0E7FF', '#BFCBFE', '#97A6FA', '#6B70F1', '#4338CA'],
    change: ['#E8832A', '#FDD3A3', '#E0E7FF', '#B0BDFD', '#7C83F5', '#4338CA'],
    development: ['#08443F', '#0C736A', '#1FA08F', '#55C6AC', '#9BDDBB', '#D9EDB0'],
  },
};

export const darkMapColors: MapColors = {
  sea: '#0A1A2D',
  land: '#191F29',
  province: { fill: '#434BA6', stroke: '#0D1226' },
  district: { fill: '#2E3676', stroke: '#0D1226' },
  muted: { fill: '#212A39', stroke: '#374760' },
  selection: { fill: '#6366F1', stroke: '#FFFFFF' },
  noData: '#55565A',
  provinceBorder: '#6573A6',
  focusBorder: '#A5B4FC',
  label: '#F3F6FB',
  contextLabel: '#A3B1C5',
  seaLabel: '#6F97BD',
  halo: '#0B1120',
  ramps: {
    population: ['#12344D', '#135580', '#1680BA', '#3FB4EE', '#A5E1FD'],
    density: ['#232A5A', '#343B8F', '#4F52CC', '#818CF8', '#C7D2FE'],
    change: ['#F59E42', '#8A5226', '#272E61', '#4147A8', '#757DF0', '#C7D2FE'],
    development: ['#C9F7E4', '#6FDDBF', '#2BB39D', '#17857A', '#155B58', '#16383C'],
  },
};
