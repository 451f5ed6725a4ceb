import { readFileSync } from 'node:fs';
import { TOUR } from '../support/tour/tour';

// The stops are only read here, so they need neither a browser nor a server.
jest.mock('@playwright/test', () => ({}));
jest.mock('../../dev/samples/builders', () => ({}));
jest.mock('../support/groups', () => ({}));
jest.mock('../support/world', () => ({}));

const withOnward = (stop) => [stop, ...(stop.onward ?? []).flatMap(withOnward)];
const stopsIn = (area) => Object.values(area).flat().flatMap(withOnward);

test('the tour stops at every route', () => {
  const routes = readFileSync('src/types/routes.ts', 'utf8').match(/(?<=^ {2})[A-Z]\w+(?=:)/gm);
  const visited = Object.values(TOUR)
    .flatMap(stopsIn)
    .flatMap(({ route }) => route ?? []);
  // Home only holds the tabs.
  expect(new Set(['Home', ...visited])).toEqual(new Set(routes));
});

test.each(Object.keys(TOUR))('no two stops of %s share a name', (area) => {
  const names = stopsIn(TOUR[area]).flatMap(({ name, shows }) => (shows ? name : []));
  expect(names).toEqual([...new Set(names)]);
});
