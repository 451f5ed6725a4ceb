import { mayReach } from '@domain/people/reach';
import { REACH_CASES } from '../../support/reachCases';

test.each(REACH_CASES)(
  '$name: $refusal',
  ({ audience, sendersEdge = {}, recipientsEdge = {}, refusal, mayMessage }) => {
    expect(mayReach({ audience, sendersEdge, recipientsEdge, isMessage: true }).ok).toBe(
      mayMessage,
    );
    expect(mayReach({ audience, sendersEdge, recipientsEdge }).reason ?? null).toBe(refusal);
  },
);
