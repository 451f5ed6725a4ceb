rules_version = '2';

// No document has two client writers, and money and roles have none: only the functions write
// them. Whatever is not allowed here is denied. docs/data.md is the map.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function isSignedIn() {
      return request.auth != null;
    }

    function isMe(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isMember(conversationId) {
      return isSignedIn()
        && exists(/databases/$(database)/documents/conversations/$(conversationId)/members/$(request.auth.uid));
    }

    function isSuspended() {
      let suspension = get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data.suspension;
      return suspension != null && (suspension.until == null || request.time < suspension.until);
    }

    function isPaged() {
      return request.query.limit <= 300;
    }

    // "May A reach B", as in domain/people/reach.ts

    function edge(ownerId, otherId) {
      let edgePath = /databases/$(database)/documents/users/$(ownerId)/edges/$(otherId);
      return exists(edgePath) ? get(edgePath).data : {};
    }

    function mayReach(recipientId, setting) {
      let recipientsEdge = edge(recipientId, request.auth.uid);
      let audience = get(/databases/$(database)/documents/settings/$(recipientId)).data[setting];
      return !edge(request.auth.uid, recipientId).get('isBlocked', false)
        && !recipientsEdge.get('isBlocked', false)
        && (audience == 'everyone' || (audience == 'contacts' && recipientsEdge.get('isContact', false)));
    }

    // Shapes

    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    // Reading is granted by participantIds, so it must be the chat's own pair.
    function belongsToDirectChat(data, conversationId) {
      return data.conversationId == conversationId
        && data.participantIds.size() == 2
        && data.participantIds == conversationId.split('_');
    }

    // Accounts and people

    match /accounts/{userId} {
      allow get: if isMe(userId);
    }

    match /users/{userId} {
      allow get: if isSignedIn();

      match /edges/{otherId} {
        allow get: if isMe(userId);
        allow list: if isMe(userId) && isPaged();
      }
    }

    match /settings/{userId} {
      function isPrivacy(data) {
        return hasExactly(data, [
            'whoCanMessage', 'whoCanCall', 'whoCanAddToGroups', 'whoCanComment', 'whoCanTag', 'whoCanPay'
          ])
          && data.values().hasOnly(['everyone', 'contacts', 'nobody']);
      }

      allow get: if isMe(userId);
      allow update: if isMe(userId) && isPrivacy(request.resource.data);
    }

    // Chats

    match /conversations/{conversationId} {
      allow get: if isMember(conversationId);

      match /members/{userId} {
        allow get: if isMember(conversationId);
      }

      match /messages/{messageId} {
        function isText(content) {
          return hasExactly(content, ['kind', 'text'])
            && content.kind == 'text'
            && content.text is string
            && content.text.size() > 0
            // size() counts an emoji as two; the limit counts it as one.
            && content.text.replace('[\\x{10000}-\\x{10FFFF}]', '.').size() <= 4000;
        }

        function isNewMessage(data) {
          return hasExactly(data, [
              'id', 'conversationId', 'participantIds', 'senderId', 'content',
              'firstTriedAt', 'createdAt', 'updatedAt'
            ])
            && data.id == messageId
            && messageId.matches('[A-Za-z0-9-]{1,64}')
            && belongsToDirectChat(data, conversationId)
            && isText(data.content)
            && data.firstTriedAt > request.time - duration.value(30, 'd')
            && data.createdAt == request.time
            && data.updatedAt == request.time;
        }

        function recipientOf(data) {
          return data.participantIds.removeAll([data.senderId])[0];
        }

        allow get: if isMember(conversationId);
        allow list: if isMember(conversationId) && isPaged();
        allow create: if isMe(request.resource.data.senderId)
          && isNewMessage(request.resource.data)
          && isMember(conversationId)
          && !isSuspended()
          && mayReach(recipientOf(request.resource.data), 'whoCanMessage');
      }

      match /cursors/{userId} {
        function isMyCursor(data) {
          return isMe(userId)
            && hasExactly(data, [
              'conversationId', 'participantIds', 'userId', 'deliveredUpTo', 'readUpTo', 'updatedAt'
            ])
            && data.userId == userId
            && belongsToDirectChat(data, conversationId)
            && data.readUpTo <= data.deliveredUpTo
            && data.deliveredUpTo <= request.time
            && data.updatedAt == request.time
            && isMember(conversationId);
        }

        allow get: if isMember(conversationId);
        allow create: if isMyCursor(request.resource.data);
        allow update: if isMyCursor(request.resource.data)
          && request.resource.data.deliveredUpTo >= resource.data.deliveredUpTo
          && request.resource.data.readUpTo >= resource.data.readUpTo;
      }
    }

    // One listener each serves all of a member's chats.

    match /{parent=**}/members/{userId} {
      allow list: if isMe(resource.data.userId) && isPaged();
    }

    match /{parent=**}/messages/{messageId} {
      allow list: if isSignedIn() && request.auth.uid in resource.data.participantIds && isPaged();
    }

    match /{parent=**}/cursors/{userId} {
      allow list: if isSignedIn() && request.auth.uid in resource.data.participantIds && isPaged();
    }

    // Money

    match /wallets/{userId} {
      allow get: if isMe(userId);

      match /ledger/{refId} {
        allow get: if isMe(userId);
        allow list: if isMe(userId) && isPaged();
      }

      match /operations/{idempotencyKey} {
        allow get: if isMe(userId);
      }
    }

    match /floats/{agentId} {
      allow get: if isMe(agentId);

      match /ledger/{refId} {
        allow get: if isMe(agentId);
        allow list: if isMe(agentId) && isPaged();
      }
    }

    match /agents/{agentId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && isPaged();
    }
  }
}
