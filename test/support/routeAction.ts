// Intercepts one action's requests in a browser. Many actions share a callable.
import { callableOf } from '@domain/api';

export const actionOf = (request) => /"action":"([\w.]+)"/.exec(request.postData() ?? '')?.[1];

export function routeAction({ page }, action, handle, times = Infinity) {
  let handled = 0;
  return page.route(`**/${callableOf(action)}`, (route) =>
    actionOf(route.request()) === action && handled++ < times ? handle(route) : route.fallback(),
  );
}
