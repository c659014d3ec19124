import { getRank, sortByFigure } from './unitFigures';

function createUnit(figures) {
  return { population: 100, areaKm2: 10, basePopulation: 100, developmentRank: 1, ...figures };
}

test('equal values share a rank', () => {
  const units = [300, 200, 200, 100].map((population) => createUnit({ population }));
  expect(units.map((unit) => getRank(unit, units, 'population'))).toEqual([1, 2, 2, 4]);
});

test('development sorts rank 1 first and a missing rank last', () => {
  const units = [null, 7, 1].map((developmentRank) => createUnit({ developmentRank }));
  expect(sortByFigure(units, 'development').map((unit) => unit.developmentRank)).toEqual([1, 7, null]);
});

test('values that only round alike have different ranks', () => {
  const units = [1001, 1004].map((population) => createUnit({ population, areaKm2: 100 }));
  expect(units.map((unit) => getRank(unit, units, 'density'))).toEqual([2, 1]);
});
