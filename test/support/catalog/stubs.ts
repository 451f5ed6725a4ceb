// Shows one phone a state that the database cannot be put in, because other tests share it.
import { succeed } from '@domain/result';
import { routeAction } from '../routeAction';
import { state, type Entry } from './entry';

const LISTENING = '**/google.firestore.v1.Firestore/Listen/**';

export const answer = (action, resultOf) => (phone, fixtures) =>
  routeAction(phone, action, async (route) => {
    const { data } = route.request().postDataJSON();
    const result = await resultOf(data.input, fixtures);
    await route.fulfill({ json: { result: { result, serverNow: Date.now() } } });
  });

export const noItems = (action) => answer(action, () => succeed({ items: [], next: null }));

export const noDocuments = (collectionId) => (phone) =>
  phone.page.route(LISTENING, (route) => {
    const limit = new RegExp(`(?<=%22${collectionId}%22[^&]*%22limit%22%3A)\\d+`, 'g');
    return route.fallback({ postData: route.request().postData()?.replace(limit, '0') });
  });

export const removeStubs = ({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' });

/** A `state` whose first move is one of the above. */
export const stubbed = (name, before, shows, more: Entry = {}): Entry =>
  state(name, before, shows, { ...more, back: [removeStubs, ...(more.back ?? [])] });
