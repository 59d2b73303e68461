import { listCountries } from './countries';

it('names and sorts the countries in the given language', () => {
  const names = listCountries('es').map((country) => country.name);

  expect(names.slice(0, 3)).toEqual(['Afganistán', 'Albania', 'Alemania']);
});
