// Parts that rows of the access table share.
export const SERVER_ONLY = {};
export const OWNER_READS = { owner: 'get' };
export const OWNER_LISTS = { owner: 'get list' };

/** For a document that concerns nobody else, so that neither a block nor a suspension matters. */
export const ownAffair = (abilities) => ({
  owner: abilities,
  blocked: abilities,
  suspended: abilities,
});

export const NO_INPUT = { input: () => ({}) };

/** For an action that is the owner's alone. */
export const ownerOnly = (refusal) => ({
  owner: 'ok',
  friend: refusal,
  stranger: refusal,
  blocked: refusal,
});
