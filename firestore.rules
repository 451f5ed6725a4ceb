rules_version = '2';

// No document has two client writers, and money and roles have none: only the functions write
// them. Whatever is not allowed here is denied. docs/data.md is the map.
service cloud.firestore {
  match /databases/{database}/documents {

    // Who is asking

    function myAccount() {
      return get(/databases/$(database)/documents/accounts/$(request.auth.uid)).data;
    }

    // As in domain/account/sessions.ts
    function hasSessionEnded() {
      let account = myAccount();
      let token = request.auth.token;
      let ended = account.get('endedSessions', null);
      return !(token.get('sessionId', string(token.auth_time)) in account.get('sessions', {}))
        && ('sessionId' in token
          || (ended != null && token.auth_time < ended.before && token.auth_time != ended.except));
    }

    function isSignedIn() {
      return request.auth != null && !hasSessionEnded();
    }

    function isMe(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function membership(conversationId) {
      return get(/databases/$(database)/documents/conversations/$(conversationId)/members/$(request.auth.uid)).data;
    }

    function isMember(conversationId) {
      return isSignedIn() && membership(conversationId).get('ended', null) == null;
    }

    function isInForce(suspension) {
      return suspension != null && (suspension.until == null || request.time < suspension.until);
    }

    function isSuspended() {
      return isInForce(myAccount().suspension);
    }

    function isPaged() {
      return request.query.limit <= 300;
    }

    // "May A reach B", as in domain/people/reach.ts

    function edge(ownerId, otherId) {
      let edgePath = /databases/$(database)/documents/users/$(ownerId)/edges/$(otherId);
      return exists(edgePath) ? get(edgePath).data : {};
    }

    function audienceOf(userId, setting) {
      return get(/databases/$(database)/documents/settings/$(userId)).data[setting];
    }

    function reaches(senderId, recipientId, audience, isMessage) {
      let recipientsEdge = edge(recipientId, senderId);
      let isKnown = recipientsEdge.get('isContact', false) || (isMessage && recipientsEdge.get('mayAnswer', false));
      return !edge(senderId, recipientId).get('isBlocked', false)
        && !recipientsEdge.get('isBlocked', false)
        && (audience == 'everyone' || (audience == 'contacts' && isKnown));
    }

    function mayReach(recipientId, setting) {
      return reaches(request.auth.uid, recipientId, audienceOf(recipientId, setting), setting == 'whoCanMessage');
    }

    // Shapes

    function hasExactly(data, fields) {
      return data.keys().toSet() == fields.toSet();
    }

    function isId(value) {
      return value.size() <= 64 && value.matches('[A-Za-z0-9-]+');
    }

    // A flag, a keycap, or up to four joined signs, each with its skin tone or other marks.
    function isEmoji(value) {
      let sign = '[\\x{A9}\\x{AE}\\x{203C}\\x{2049}\\x{2122}\\x{2139}\\x{2194}-\\x{2B55}\\x{3030}\\x{303D}\\x{3297}\\x{3299}\\x{1F000}-\\x{1FAFF}]'
        + '[\\x{FE0F}\\x{1F3FB}-\\x{1F3FF}\\x{E0061}-\\x{E007F}]{0,6}';
      return value.matches('[\\x{1F1E6}-\\x{1F1FF}]{2}|[0-9#*]\\x{FE0F}\\x{20E3}|' + sign + '(\\x{200D}' + sign + '){0,3}');
    }

    // A choice made offline arrives late, and must not undo a later one from another device.
    function isLatestChoice(after, before) {
      return after >= before && after <= request.time + duration.value(1, 'm');
    }

    function timeIn(data, field) {
      return data.get(field, timestamp.value(0));
    }

    function storedTime(field) {
      return timeIn(resource == null ? {} : resource.data, field);
    }

    // Pacing. Whatever others receive is written together with its writer's count, which names it.

    function isPaced(kind, subject) {
      let pacing = getAfter(/databases/$(database)/documents/users/$(request.auth.uid)/pacing/$(kind)).data;
      return pacing.subject == subject.join('/') && pacing.updatedAt == request.time;
    }

    match /users/{userId}/pacing/{kind} {
      // As in domain/pacing.ts
      function countsThisWrite(data) {
        let elapsedMs = request.time.toMillis() - storedTime('updatedAt').toMillis();
        return data.recentWrites >= 1 && data.recentWrites <= 60
          && (resource == null || data.recentWrites >= resource.data.recentWrites - elapsedMs / 500.0 + 1);
      }

      allow get: if isMe(userId);
      allow create, update: if isMe(userId)
        && kind in ['calls', 'messages', 'reactions']
        && hasExactly(request.resource.data, ['recentWrites', 'subject', 'writeId', 'updatedAt'])
        && request.resource.data.subject is string && request.resource.data.subject.size() <= 400
        && isId(request.resource.data.writeId)
        && request.resource.data.updatedAt == request.time
        && countsThisWrite(request.resource.data);
    }

    match /system/minimumBuild {
      allow get: if request.auth != null;
    }

    // Accounts and people

    match /accounts/{userId} {
      allow get: if isMe(userId);
    }

    match /users/{userId} {
      allow get: if isSignedIn();

      match /activity/{activityId} {
        allow list: if isMe(userId) && isPaged();
      }

      match /encodings/{encodingId} {
        allow get: if isMe(userId);
      }

      match /rings/{authorId} {
        allow list: if isMe(userId) && isPaged();
      }

      match /edges/{otherId} {
        allow get: if isMe(userId);
        allow list: if isMe(userId) && isPaged();
      }
    }

    match /settings/{userId} {
      function isPrivacy(data) {
        let reach = ['whoCanMessage', 'whoCanCall', 'whoCanAddToGroups', 'whoCanComment', 'whoCanTag', 'whoCanPay'];
        return data.keys().hasAll(reach)
          && data.keys().hasOnly(reach.concat(['whoCanFindByNumber', 'whoCanSeePhoto']))
          && data.values().hasOnly(['everyone', 'contacts', 'nobody']);
      }

      allow get: if isMe(userId);
      allow update: if isMe(userId) && isPrivacy(request.resource.data);

      match /chats/{conversationId} {
        function storedIds(field) {
          return resource == null ? [] : resource.data.get(field, []);
        }

        function onlyRemoves(data, field) {
          return data.get(field, []).size() < storedIds(field).size() && storedIds(field).hasAll(data.get(field, []));
        }

        function isLatestSetting(data, field) {
          return data.get(field, request.time) is timestamp
            && isLatestChoice(timeIn(data, ['chosenAt', field]), storedTime(['chosenAt', field]));
        }

        // One real message at a time, so that the list cannot be used as free storage.
        function addsAtMostOne(data, field) {
          let before = storedIds(field);
          let after = data.get(field, []);
          return after == before
            || after.size() <= 10000 && after == before.concat([after[before.size()]])
              && exists(/databases/$(database)/documents/conversations/$(conversationId)/messages/$(after[before.size()]));
        }

        function isChatSettings(data) {
          return data.keys().hasOnly([
              'conversationId', 'mutedUntil', 'pinnedAt', 'archivedAt', 'markedUnreadAt',
              'clearedAt', 'deletedAt', 'readUpTo', 'hiddenIds', 'starredIds', 'chosenAt', 'updatedAt'
            ])
            && data.conversationId == conversationId
            // Also one that has ended.
            && membership(conversationId).userId == userId
            && timeIn(data, 'clearedAt') >= storedTime('clearedAt')
            && timeIn(data, 'deletedAt') >= storedTime('deletedAt')
            && timeIn(data, 'readUpTo') >= storedTime('readUpTo')
            && data.get('chosenAt', {}).keys().hasOnly(['mutedUntil', 'pinnedAt', 'archivedAt', 'markedUnreadAt'])
            && isLatestSetting(data, 'mutedUntil')
            && isLatestSetting(data, 'pinnedAt')
            && isLatestSetting(data, 'archivedAt')
            && isLatestSetting(data, 'markedUnreadAt')
            && addsAtMostOne(data, 'hiddenIds')
            && (onlyRemoves(data, 'starredIds') || addsAtMostOne(data, 'starredIds'))
            && data.updatedAt == request.time;
        }

        allow get: if isMe(userId);
        allow list: if isMe(userId) && isPaged();
        allow create, update: if isMe(userId) && isChatSettings(request.resource.data);
      }
    }

    match /presence/{userId} {
      function isPresence(data) {
        return data.keys().hasOnly(['isShared', 'isOnline', 'seenAt'])
          && (data.get('isShared', true)
            ? data.isOnline is bool && data.seenAt == request.time
            : data.isOnline == false && data.seenAt == null);
      }

      function isTheirContact() {
        let theirs = edge(userId, request.auth.uid);
        return theirs.get('isContact', false)
          && !theirs.get('isBlocked', false)
          && !edge(request.auth.uid, userId).get('isBlocked', false);
      }

      allow get: if isMe(userId) || (isSignedIn() && isTheirContact());
      allow create, update: if isMe(userId) && isPresence(request.resource.data);
    }

    // Chats

    match /conversations/{conversationId} {
      function isChannel() {
        return conversationId.matches('channel-.*');
      }

      function isDirect() {
        return !conversationId.matches('(group|channel)-.*');
      }

      function pair() {
        return conversationId.split('_');
      }

      function isAdmin() {
        return membership(conversationId).role in ['owner', 'admin'];
      }

      // Nobody leaves a direct chat, so its id answers with no billed look-up. It does not show
      // that the chat exists, which a write must learn from another document.
      function isInChat() {
        return isDirect() ? isSignedIn() && request.auth.uid in pair() : isMember(conversationId);
      }

      function seesTheOthers() {
        return !isChannel() && isInChat();
      }

      function mayTakePart() {
        return isInChat()
          && !isSuspended()
          && (!isDirect() || pair() == [request.auth.uid, request.auth.uid] || mayReach(pair().removeAll([request.auth.uid])[0], 'whoCanMessage'));
      }

      allow get: if isMember(conversationId);

      match /members/{userId} {
        function seesTheRoster() {
          return isMember(conversationId) && (!isChannel() || isAdmin());
        }

        allow get: if seesTheRoster();
        allow list: if !isDirect() && seesTheRoster() && isPaged();
      }

      match /messages/{messageId} {
        function isWords(text) {
          // As in domain/text.ts: marks and joined parts are no characters, and an emoji is one.
          return text is string && (text.size() <= 4000 || text.size() <= 32000 && text
            .replace('\\x{200D}.|[\\p{M}\\p{Cf}\\x{1F3FB}-\\x{1F3FF}]', '')
            .replace('[\\x{1F1E6}-\\x{1F1FF}]{2}|[\\x{10000}-\\x{10FFFF}]', '.')
            .size() <= 4000);
        }

        function isCount(value) {
          return value is int && value >= 0;
        }

        // A key starts with its uploader's id.
        function isMyFile(content, extension, fields) {
          return hasExactly(content, fields.concat(['kind', 'mediaKey']))
            && content.mediaKey.matches(request.auth.uid + '_[A-Za-z0-9-]{1,64}[.]' + extension);
        }

        function isPicture(content, extension, fields) {
          return isMyFile(content, extension, fields.concat(['text', 'width', 'height']))
            && isWords(content.text) && isCount(content.width) && isCount(content.height);
        }

        function isContact(contact) {
          return hasExactly(contact, ['userId']) && isId(contact.userId)
            || hasExactly(contact, ['name', 'number'])
              && contact.name.matches('.{1,640}') && contact.number.matches('[+]?[0-9]{3,20}');
        }

        // As in domain/chats/poll.ts, at eight units for a character.
        function isPoll(content) {
          return hasExactly(content, ['kind', 'question', 'options', 'allowsSeveral'])
            && content.question is string && content.question != '' && content.question.size() <= 1600
            && content.options.size() >= 2 && content.options.size() <= 10
            && content.options.join('').size() <= 4800
            && content.allowsSeveral is bool;
        }

        function isSayable(content) {
          return content.kind == 'text'
              && hasExactly(content, ['kind', 'text']) && isWords(content.text) && content.text != ''
            || content.kind == 'card'
              && hasExactly(content, ['kind', 'subject', 'text']) && isWords(content.text)
              && hasExactly(content.subject, ['kind', 'id']) && isId(content.subject.id)
              && content.subject.kind in ['post', 'reel', 'status']
            || content.kind == 'image'
              && isPicture(content, 'jpg', [])
            || content.kind == 'video'
              && isPicture(content, 'mp4', ['durationMs', 'sizeBytes'])
              && isCount(content.durationMs) && isCount(content.sizeBytes)
            || content.kind == 'voice'
              && isMyFile(content, 'm4a', ['durationMs', 'waveform'])
              && isCount(content.durationMs) && content.durationMs <= 300000
              && content.waveform.matches('[0-9a-f]{40}')
            || content.kind == 'document'
              && isMyFile(content, 'bin', ['name', 'sizeBytes'])
              && content.name.matches('.{1,200}') && isCount(content.sizeBytes)
            || content.kind == 'location'
              && hasExactly(content, ['kind', 'lat', 'lng'])
              && math.abs(content.lat) <= 90 && math.abs(content.lng) <= 180
            || content.kind == 'contact'
              && hasExactly(content, ['kind', 'contact']) && isContact(content.contact)
            || content.kind == 'poll'
              && !isDirect() && !isChannel() && isPoll(content);
        }

        function theChat() {
          return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
        }

        function theMessage() {
          return get(/databases/$(database)/documents/conversations/$(conversationId)/messages/$(messageId)).data;
        }

        // A message that waited in the outbox may keep a shorter timer, but never a longer one.
        function keepsTheTimer(data) {
          let timer = theChat().get('timerSeconds', null);
          return 'timerSeconds' in data
            ? data.timerSeconds in [86400, 604800] && (timer == null || data.timerSeconds <= timer)
            : timer == null;
        }

        function isNewMessage(data) {
          return data.keys().hasOnly([
              'id', 'conversationId', 'participantIds', 'senderId', 'content',
              'timerSeconds', 'replyToId', 'isForwarded', 'albumId', 'shard', 'firstTriedAt', 'createdAt', 'updatedAt'
            ])
            && data.id == messageId
            && isId(messageId)
            && data.conversationId == conversationId
            // Reading is granted by participantIds, so it is the chat's own pair or absent.
            && (isDirect() ? data.participantIds == pair() : !('participantIds' in data))
            && (!('replyToId' in data) || isId(data.replyToId))
            && (!('albumId' in data) || isId(data.albumId))
            && data.get('isForwarded', true) == true
            && keepsTheTimer(data)
            // As in domain/shards.ts. The sweep would miss a message in any other.
            && isCount(data.shard) && data.shard < 16
            && isSayable(data.content)
            && data.firstTriedAt > request.time - duration.value(30, 'd')
            && data.createdAt == request.time
            && data.updatedAt == request.time;
        }

        // Only what a phone wrote has a firstTriedAt, so the server's own messages stay.
        function isDeletion(before, after) {
          let details = ['albumId', 'editCount', 'isForwarded', 'reactions', 'replyToId', 'votes'];
          return 'firstTriedAt' in before
            && !('sweepAt' in before)
            && request.time < before.createdAt + duration.value(48, 'h')
            && after.diff(before).affectedKeys().hasOnly(details.concat(['content', 'sweepAt', 'updatedAt']))
            && !after.keys().hasAny(details)
            && after.content == {'kind': 'deleted'}
            && after.sweepAt == request.time
            && after.updatedAt == request.time;
        }

        // A reaction or a vote, whose choice is in `field`. Only the server marks it as counted.
        function isMyChoice(collectionId, userId, field) {
          let data = request.resource.data;
          return isMe(userId)
            && isPaced('reactions', ['conversations', conversationId, 'messages', messageId, collectionId, userId])
            && data.diff(resource == null ? {} : resource.data).affectedKeys()
              .hasOnly(['conversationId', 'messageId', 'userId', field, 'isCounted', 'chosenAt', 'updatedAt'])
            && isLatestChoice(timeIn(data, 'chosenAt'), storedTime('chosenAt'))
            && data.conversationId == conversationId
            && data.messageId == messageId
            && data.userId == userId
            && data.isCounted == false
            && data.updatedAt == request.time
            && mayTakePart();
        }

        allow get: if isInChat();
        allow list: if isInChat() && isPaged();
        // Someone who has left still learns which of the messages that they could have were deleted.
        allow list: if isSignedIn() && isPaged()
          && resource.data.content.kind == 'deleted'
          && resource.data.createdAt <= membership(conversationId).updatedAt;
        allow create: if isMe(request.resource.data.senderId)
          && isPaced('messages', ['conversations', conversationId, 'messages', messageId])
          && isNewMessage(request.resource.data)
          && mayTakePart()
          && (!isChannel() && !theChat().get('onlyAdminsWrite', false) || isAdmin());
        allow update: if isMe(resource.data.senderId)
          && isDeletion(resource.data, request.resource.data)
          && isMember(conversationId);

        match /reactions/{userId} {
          allow get: if isMe(userId);
          allow list: if seesTheOthers() && isPaged();
          allow create, update: if isMyChoice('reactions', userId, 'emoji')
            && (request.resource.data.emoji == null || isEmoji(request.resource.data.emoji))
            && !(theMessage().content.kind in ['notice', 'call', 'deleted', 'expired']);
        }

        match /votes/{userId} {
          function isVoteIn(poll, positions) {
            return poll.kind == 'poll'
              && positions.hasOnly([0, 1, 2, 3, 4, 5, 6, 7, 8, 9][0:poll.options.size()])
              && positions.size() == positions.toSet().size()
              && (poll.allowsSeveral || positions.size() <= 1);
          }

          allow get: if isMe(userId);
          allow list: if seesTheOthers() && isPaged();
          allow create, update: if isMyChoice('votes', userId, 'positions')
            && isVoteIn(theMessage().content, request.resource.data.positions);
        }
      }

      match /typing/{userId} {
        allow list: if seesTheOthers() && isPaged();
        allow create, update: if isMe(userId)
          && request.resource.data == {'userId': userId, 'typedAt': request.time}
          && !isChannel()
          && (resource != null || isMember(conversationId))
          && mayTakePart();
      }

      match /cursors/{userId} {
        function isMyCursor(data) {
          return isMe(userId)
            && hasExactly(data, [
              'conversationId', 'participantIds', 'userId', 'deliveredUpTo', 'readUpTo', 'updatedAt'
            ])
            && data.userId == userId
            && data.conversationId == conversationId
            && data.participantIds == (isDirect() ? pair() : [userId])
            && data.readUpTo <= data.deliveredUpTo
            && (data.readUpTo <= storedTime('readUpTo') || !isDirect() || !myAccount().get('hidesReadReceipts', false))
            && data.deliveredUpTo <= request.time
            && data.updatedAt == request.time
            && isInChat();
        }

        allow get: if seesTheOthers();
        allow list: if !isDirect() && seesTheOthers() && isPaged();
        allow create: if isMyCursor(request.resource.data) && isMember(conversationId);
        allow update: if isMyCursor(request.resource.data)
          && request.resource.data.deliveredUpTo >= resource.data.deliveredUpTo
          && request.resource.data.readUpTo >= resource.data.readUpTo;
      }
    }

    // One listener each serves all of a member's chats.

    match /{parent=**}/members/{userId} {
      allow list: if isMe(resource.data.userId) && isPaged();
    }

    match /{parent=**}/reactions/{userId} {
      allow list: if isMe(resource.data.userId) && isPaged();
    }

    match /{parent=**}/messages/{messageId} {
      // Only the server writes it, together with each membership.
      function myGroupIds() {
        return get(/databases/$(database)/documents/users/$(request.auth.uid)/lists/groups).data.ids;
      }

      allow list: if isSignedIn()
        && isPaged()
        && (request.auth.uid in resource.data.participantIds || resource.data.conversationId in myGroupIds());
    }

    match /{parent=**}/cursors/{userId} {
      allow list: if isSignedIn() && request.auth.uid in resource.data.participantIds && isPaged();
    }

    // Calls

    match /calls/{callId} {
      function isNewCall(data) {
        return data == {
            'id': callId, 'callerId': request.auth.uid, 'calleeId': data.calleeId,
            'participantIds': [request.auth.uid, data.calleeId], 'media': data.media,
            'state': 'ringing', 'ending': null, 'createdAt': request.time, 'startedAt': null, 'endedAt': null
          }
          && isId(callId)
          && isId(data.calleeId)
          && data.calleeId != request.auth.uid
          && data.media in ['audio', 'video'];
      }

      function mayCall(calleeId) {
        return !isSuspended()
          && !isInForce(get(/databases/$(database)/documents/accounts/$(calleeId)).data.suspension)
          && mayReach(calleeId, 'whoCanCall');
      }

      allow get: if isSignedIn() && request.auth.uid in resource.data.participantIds;
      allow list: if isSignedIn() && request.auth.uid in resource.data.participantIds && isPaged();
      allow create: if isSignedIn()
        && isPaced('calls', ['calls', callId])
        && isNewCall(request.resource.data)
        && mayCall(request.resource.data.calleeId);

      match /sides/{userId} {
        // The caller's side is first written together with the call.
        function theCall() {
          return getAfter(/databases/$(database)/documents/calls/$(callId)).data;
        }

        function isSignal(signal) {
          return hasExactly(signal, ['round', 'sdp', 'candidates'])
            && signal.round is int
            && signal.sdp is string && signal.sdp.size() <= 30000
            && signal.candidates.size() <= 60 && signal.candidates.join('').size() <= 30000;
        }

        function isSide(data, call) {
          return hasExactly(data, [
              'deviceId', 'participantIds', 'signal', 'isMuted', 'isCameraOn',
              'talkedMs', 'ending', 'mergedInto', 'updatedAt'
            ])
            && isId(data.deviceId)
            && data.participantIds == call.participantIds
            && (data.signal == null || isSignal(data.signal))
            && data.isMuted is bool
            && data.isCameraOn is bool
            && (data.talkedMs == null || (data.talkedMs is int && data.talkedMs >= 0))
            && (data.mergedInto == null || isId(data.mergedInto))
            && data.updatedAt == request.time;
        }

        function isCallersSide(data, call) {
          return data.ending in [null, 'cancelled', 'dropped', 'failed', 'hung-up', 'merged', 'unanswered']
            // No address until the callee has accepted.
            && (data.signal.candidates == [] && !data.signal.sdp.matches('(?s).*a=candidate.*')
              || get(/databases/$(database)/documents/calls/$(callId)/sides/$(call.calleeId)).data.signal != null);
        }

        function mayGoOn(call) {
          return !isSuspended()
            && !edge(call.callerId, call.calleeId).get('isBlocked', false)
            && !edge(call.calleeId, call.callerId).get('isBlocked', false);
        }

        function isMySide(data, call) {
          return isMe(userId)
            && userId in call.participantIds
            && call.ending == null
            && isSide(data, call)
            && (userId == call.callerId
              ? isCallersSide(data, call)
              : data.ending in [null, 'busy', 'declined', 'dropped', 'failed', 'hung-up'])
            // Anyone may hang up.
            && (data.ending != null || mayGoOn(call));
        }

        // A phone waits on a side that has not been written yet.
        allow get: if isSignedIn() && (resource == null || request.auth.uid in resource.data.participantIds);
        allow create: if isMySide(request.resource.data, theCall())
          && request.time < theCall().createdAt + duration.value(45, 's');
        // The first of a member's devices to answer keeps the call.
        allow update: if isMySide(request.resource.data, theCall())
          && request.resource.data.deviceId == resource.data.deviceId
          && resource.data.ending == null;
      }
    }

    // Statuses

    match /statuses/{statusId} {
      // As in domain/statuses/status.ts
      function isInAudience(status) {
        let authorsEdge = edge(status.authorId, request.auth.uid);
        let welcomed = audienceOf(request.auth.uid, 'whoCanMessage') == 'everyone' ? 'everyone' : 'contacts';
        return authorsEdge.get('isContact', false)
          && (status.audience == 'contacts' || authorsEdge.get('isCloseFriend', false))
          && reaches(status.authorId, request.auth.uid, welcomed, false);
      }

      allow get: if isSignedIn()
        && request.time < resource.data.expiresAt
        && (request.auth.uid == resource.data.authorId || isInAudience(resource.data));

      match /viewings/{viewerId} {
        function theStatus() {
          return get(/databases/$(database)/documents/statuses/$(statusId)).data;
        }

        allow list: if isMe(theStatus().authorId) && request.time < theStatus().expiresAt && isPaged();
        allow create: if isMe(viewerId)
          && request.resource.data == {'statusId': statusId, 'viewerId': viewerId, 'viewedAt': request.time}
          && request.time < theStatus().expiresAt
          && isInAudience(theStatus());
      }
    }

    match /{parent=**}/viewings/{viewerId} {
      allow list: if isMe(resource.data.viewerId) && isPaged();
    }

    // Reels come through the functions, which honour blocks. Only their sounds are read directly.

    match /sounds/{soundId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && isPaged();
    }

    // Moderation

    // Nobody reads a case's reports, so a moderator never learns who made one.
    match /cases/{caseId} {
      function isModerator() {
        return isSignedIn() && myAccount().role == 'moderator' && myAccount().twoFactorEnabled
          && !isSuspended();
      }

      allow get: if isModerator();
      allow list: if isModerator() && isPaged();

      match /exhibits/{exhibitId} {
        allow list: if isModerator() && isPaged();
      }

      match /statements/{statementId} {
        allow list: if isModerator() && isPaged();
      }
    }

    // Money

    match /system/moneyPause {
      allow get: if request.auth != null;
    }

    match /wallets/{userId} {
      allow get: if isMe(userId);

      match /ledger/{refId} {
        allow get: if isMe(userId);
        allow list: if isMe(userId) && isPaged();
      }

      match /holds/{holdId} {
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

    match /bills/{billId} {
      function isParty() {
        return isSignedIn() && request.auth.uid in resource.data.partyIds;
      }

      allow get: if isParty() || isMember(resource.data.chatId);
      allow list: if isParty() && isPaged();
      allow list: if isSignedIn() && request.auth.uid in resource.data.dueIds && isPaged();
    }

    match /sulfas/{sulfaId} {
      function isInCircle() {
        return isSignedIn() && request.auth.uid in resource.data.memberIds;
      }

      allow get: if isInCircle() || isMember(resource.data.chatId);
      allow list: if isInCircle() && isPaged();
    }

    match /debtBooks/{keeperId}/debtPages/{pageId} {
      function isLinkedToMe() {
        let page = get(/databases/$(database)/documents/debtBooks/$(keeperId)/debtPages/$(pageId)).data;
        return isMe(page.customerId) && page.isLinked;
      }

      allow list: if isMe(keeperId) && isPaged();

      match /debtLines/{lineId} {
        allow list: if (isMe(keeperId) || isLinkedToMe()) && isPaged();
      }
    }

    match /{book=**}/debtPages/{pageId} {
      allow list: if isMe(resource.data.customerId) && isPaged();
    }

    match /gifts/{giftId} {
      allow list: if isSignedIn() && isPaged();
    }

    match /agents/{agentId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && isPaged();
    }
  }
}
