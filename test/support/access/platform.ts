// Access to the documents that belong to no one area.
import { SERVER_ONLY } from './rows';

export const documents = {
  choice: [['owner', 'follow_peer'], SERVER_ONLY],
  lease: [['key'], SERVER_ONLY],
  minimumBuild: [[], { owner: 'get', peer: 'get', stranger: 'get' }],
  serverFormat: [[], SERVER_ONLY],
};
