import { readFileSync } from 'node:fs';
import { SCREEN_CATALOG } from '../support/catalog/catalog';

// The entries are only read here, so they need neither a browser nor a server.
jest.mock('@playwright/test', () => ({}));
jest.mock('../../dev/samples/builders', () => ({}));
jest.mock('../support/groups', () => ({}));
jest.mock('../support/money', () => ({}));
jest.mock('../support/fixtures', () => ({}));

const withOnward = (entry) => [entry, ...(entry.onward ?? []).flatMap(withOnward)];
const entriesIn = (area) => Object.values(area).flat().flatMap(withOnward);

test('the screen catalog has an entry for every route', () => {
  const routes = readFileSync('src/types/routes.ts', 'utf8').match(/(?<=^ {2})[A-Z]\w+(?=:)/gm);
  const visited = Object.values(SCREEN_CATALOG)
    .flatMap(entriesIn)
    .flatMap(({ route }) => route ?? []);
  // Home only holds the tabs.
  expect(new Set(['Home', ...visited])).toEqual(new Set(routes));
});

test.each(Object.keys(SCREEN_CATALOG))('no two stops of %s share a name', (area) => {
  const names = entriesIn(SCREEN_CATALOG[area]).flatMap(({ name, shows }) => (shows ? name : []));
  expect(names).toEqual([...new Set(names)]);
});
