rules_version = '2';

// Access that no rule below allows is denied. Functions use the Admin SDK, which bypasses rules.
// The numeric limits repeat those in domain/, and the rules tests compare them.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isMember(memberIds) {
      return request.auth != null && request.auth.uid in memberIds;
    }

    // An ID token outlives the suspension or deletion of its account.
    function isActive(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data.status == 'active';
    }

    function isActiveOwner(userId) {
      return isUser(userId) && isActive(userId);
    }

    function hasBlocked(userId, blockedUserId) {
      return exists(/databases/$(database)/documents/users/$(userId)/blockedUsers/$(blockedUserId));
    }

    function canCommunicate(memberIds) {
      return memberIds[0] != memberIds[1]
        && isActive(memberIds[0]) && isActive(memberIds[1])
        && !hasBlocked(memberIds[0], memberIds[1]) && !hasBlocked(memberIds[1], memberIds[0]);
    }

    function isText(value, minLength, maxLength) {
      return value is string && value.size() >= minLength && value.size() <= maxLength;
    }

    function isInRange(value, min, max) {
      return value is number && value >= min && value <= max;
    }

    function hasExactly(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function isChanged(field) {
      return request.resource.data.diff(resource.data).affectedKeys().hasAny([field]);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function getUpload(attachmentId) {
      return get(/databases/$(database)/documents/attachments/$(attachmentId)).data;
    }

    function isOwnVerifiedUpload(upload, objectPath, purpose) {
      return isUser(upload.ownerId) && upload.status == 'verified'
        && upload.objectPath == objectPath && upload.purpose == purpose;
    }

    match /users/{userId} {
      function isValidPhoto(photoPath) {
        return photoPath == null
          || isOwnVerifiedUpload(getUpload(photoPath.split('/')[2]), photoPath, 'profile-photo');
      }

      function isValidUser(user) {
        return (!isChanged('displayName') || isText(user.displayName, 1, 40))
          && (!isChanged('photoPath') || isValidPhoto(user.photoPath))
          && user.language in ['en', 'ms', 'zh', 'id']
          && user.notificationsEnabled is bool;
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && resource.data.status == 'active'
        && changesOnly(['displayName', 'photoPath', 'language', 'notificationsEnabled'])
        && isValidUser(request.resource.data);

      match /savedProviders/{providerId} {
        allow read: if isUser(userId);
        allow create, update: if isActiveOwner(userId)
          && providerId.matches('[A-Za-z0-9-]{1,64}')
          && hasExactly(request.resource.data, ['createdAt'])
          && request.resource.data.createdAt == request.time;
        allow delete: if isActiveOwner(userId);
      }

      match /hiddenMessages/{messageId} {
        allow read: if isUser(userId);
        allow create, update: if isActiveOwner(userId)
          && isText(messageId, 1, 100)
          && hasExactly(request.resource.data, ['conversationId', 'createdAt', 'updatedAt'])
          && isText(request.resource.data.conversationId, 1, 200)
          && request.resource.data.createdAt is timestamp
          && request.resource.data.updatedAt == request.time;
      }

      match /quickReplies/{replyId} {
        allow read: if isUser(userId);
        allow create, update: if isActiveOwner(userId)
          && hasExactly(request.resource.data, ['text'])
          && isText(request.resource.data.text, 1, 500);
        allow delete: if isActiveOwner(userId);
      }

      match /blockedUsers/{blockedUserId} {
        allow read: if isUser(userId);
        allow create, update: if isActiveOwner(userId)
          && blockedUserId != userId
          && hasExactly(request.resource.data, ['blockedUserId', 'displayName', 'createdAt'])
          && request.resource.data.blockedUserId == blockedUserId
          && isText(request.resource.data.displayName, 0, 60)
          && request.resource.data.createdAt == request.time;
        allow delete: if isActiveOwner(userId);
      }
    }

    match /conversations/{conversationId} {
      allow read: if isMember(resource.data.memberIds);
    }

    match /memberships/{membershipId} {
      function isValidWatermark(field) {
        let value = request.resource.data[field];
        return value is timestamp && value >= resource.data[field] && value <= request.time;
      }

      allow read: if isUser(resource.data.userId);
      allow update: if isActiveOwner(resource.data.userId)
        && changesOnly(
          ['lastDeliveredAt', 'lastReadAt', 'clearedAt', 'isMuted', 'pinnedAt', 'updatedAt'])
        && isValidWatermark('lastDeliveredAt')
        && isValidWatermark('lastReadAt')
        && isValidWatermark('clearedAt')
        && request.resource.data.isMuted is bool
        && request.resource.data.pinnedAt in [resource.data.pinnedAt, request.time, timestamp.value(0)]
        && request.resource.data.updatedAt == request.time;
    }

    match /messages/{messageId} {
      function hasContentFields(message, contentFields) {
        let replyFields = 'replyToId' in message ? ['replyToId'] : [];
        return hasExactly(message, contentFields.concat(replyFields).concat(
          ['conversationId', 'senderId', 'memberIds', 'createdAt', 'updatedAt', 'kind', 'body']));
      }

      function isValidAttachment(message) {
        let attachment = message.attachment;
        let upload = getUpload(messageId);
        let isVoice = message.kind == 'voice';
        return hasExactly(attachment,
            ['objectPath', 'fileName', 'mime', 'sizeBytes', 'width', 'height', 'durationSec']
              .concat(isVoice ? ['waveform'] : []))
          && (!isVoice || (message.body == '' && attachment.waveform.matches('[0-9a-f]{32}')))
          && isOwnVerifiedUpload(upload, attachment.objectPath, 'message')
          && upload.conversationId == message.conversationId && upload.kind == message.kind
          && upload.mime == attachment.mime && upload.sizeBytes == attachment.sizeBytes
          && isText(attachment.fileName, 1, 240)
          && (attachment.width == null || isInRange(attachment.width, 1, 100000))
          && (attachment.height == null || isInRange(attachment.height, 1, 100000))
          && (attachment.durationSec == null || isInRange(attachment.durationSec, 0, 1000000));
      }

      function isValidLocation(message) {
        return hasContentFields(message, ['location']) && isText(message.body, 0, 200)
          && hasExactly(message.location, ['lat', 'lng'])
          && isInRange(message.location.lat, -90, 90) && isInRange(message.location.lng, -180, 180);
      }

      function isValidContent(message) {
        return message.kind == 'text'
          ? hasContentFields(message, []) && isText(message.body, 1, 4000)
          : message.kind == 'location'
          ? isValidLocation(message)
          : hasContentFields(message, ['attachment']) && isText(message.body, 0, 4000)
            && isValidAttachment(message);
      }

      function getConversation(conversationId) {
        return get(/databases/$(database)/documents/conversations/$(conversationId)).data;
      }

      function isValidReply(message) {
        return !('replyToId' in message)
          || get(/databases/$(database)/documents/messages/$(message.replyToId)).data.conversationId
            == message.conversationId;
      }

      function isValidEdit(message) {
        return resource.data.kind in ['text', 'image', 'video', 'document']
          && request.time < resource.data.createdAt + duration.value(15, 'm')
          && changesOnly(['body', 'editCount', 'updatedAt'])
          && isText(message.body, message.kind == 'text' ? 1 : 0, 4000)
          && message.editCount is int && message.editCount >= resource.data.get('editCount', 1);
      }

      function isValidTombstone(message) {
        let fixedFields = ['conversationId', 'senderId', 'memberIds', 'createdAt'];
        return resource.data.kind in ['text', 'image', 'video', 'document', 'voice', 'location']
          && hasExactly(message, fixedFields.concat(['updatedAt', 'kind', 'body', 'isUnreadExempt']))
          && !message.diff(resource.data).affectedKeys().hasAny(fixedFields)
          && message.kind == 'deleted' && message.body == '' && message.isUnreadExempt == true;
      }

      function isValidNewMessage(message) {
        return isUser(message.senderId)
          && isMember(message.memberIds)
          && messageId.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}')
          && isValidContent(message)
          && isValidReply(message)
          && message.createdAt == request.time
          && message.updatedAt == request.time
          && message.memberIds == getConversation(message.conversationId).memberIds
          && canCommunicate(message.memberIds);
      }

      // After a denied send, the outbox reads the id to learn whether an earlier attempt committed.
      allow get: if request.auth != null && resource == null;
      allow read: if isMember(resource.data.memberIds);
      allow create: if isValidNewMessage(request.resource.data);
      allow update: if isUser(resource.data.senderId)
        && (isValidTombstone(request.resource.data) || isValidEdit(request.resource.data))
        && request.resource.data.updatedAt == request.time
        && canCommunicate(resource.data.memberIds);
    }

    match /visits/{visitId} {
      allow read: if isMember(resource.data.memberIds);
    }

    match /callLogs/{callId} {
      allow read: if isUser(resource.data.callerId) || isUser(resource.data.calleeId);

      match /signalingMessages/{messageId} {
        function getCall() {
          return get(/databases/$(database)/documents/callLogs/$(callId)).data;
        }

        // The form of the id limits the number of messages that one party can create.
        function isValidSignalingMessage(message) {
          return hasExactly(message, ['senderId', 'sequenceNumber', 'type', 'payload'])
            && message.sequenceNumber is int && isInRange(message.sequenceNumber, 0, 999)
            && messageId == message.senderId + '_' + string(message.sequenceNumber)
            && message.type in ['offer', 'answer', 'candidate', 'restart-request']
            && isText(message.payload, 0, 16000);
        }

        allow read: if isMember(getCall().memberIds);
        allow create: if isActiveOwner(request.resource.data.senderId)
          && isValidSignalingMessage(request.resource.data)
          && isMember(getCall().memberIds)
          && getCall().state in ['ringing', 'active'];
      }
    }

    match /providers/{ownerId} {
      function getEditableFields() {
        return ['name', 'categoryId', 'description', 'lat', 'lng', 'areaLabel', 'radiusKm', 'hours',
          'isLocationApproximate', 'photoPaths', 'updatedAt'];
      }

      // A draft may be incomplete. publishProvider checks the required fields.
      function isValidDraft(provider) {
        return isText(provider.name, 0, 60)
          && (provider.categoryId == null || isText(provider.categoryId, 1, 40))
          && isText(provider.description, 0, 1000)
          && ((provider.lat == null && provider.lng == null)
            || (isInRange(provider.lat, -90, 90) && isInRange(provider.lng, -180, 180)))
          && provider.isLocationApproximate is bool
          && isText(provider.areaLabel, 0, 60)
          && provider.radiusKm is int && isInRange(provider.radiusKm, 1, 50)
          && isText(provider.hours, 0, 120)
          && provider.photoPaths is list && provider.photoPaths.size() <= 10
          && provider.photoPaths.join('').size() <= 2000
          && provider.updatedAt == request.time;
      }

      allow get: if isUser(ownerId);
      allow create: if isActiveOwner(ownerId)
        && hasExactly(request.resource.data, getEditableFields().concat(['ownerId', 'status']))
        && request.resource.data.ownerId == ownerId
        && request.resource.data.status == 'draft'
        && isValidDraft(request.resource.data);
      allow update: if isActiveOwner(ownerId)
        && changesOnly(getEditableFields())
        && isValidDraft(request.resource.data);

      match /offerings/{offeringId} {
        function isValidOffering(offering) {
          return hasExactly(offering, ['kind', 'title', 'priceText', 'detail', 'sortOrder'])
            && offering.kind in ['product', 'service']
            && isText(offering.title, 1, 60)
            && (offering.priceText == null || isText(offering.priceText, 1, 30))
            && isText(offering.detail, 0, 300)
            && offering.sortOrder is int;
        }

        allow read: if isUser(ownerId);
        allow create, update: if isActiveOwner(ownerId) && isValidOffering(request.resource.data);
        allow delete: if isActiveOwner(ownerId);
      }

      match /promotions/{promotionId} {
        function isDate(value) {
          return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
        }

        function isValidPromotion(promotion) {
          return hasExactly(promotion, ['title', 'detail', 'startsOn', 'endsOn'])
            && isText(promotion.title, 1, 60)
            && isText(promotion.detail, 0, 300)
            && isDate(promotion.startsOn) && isDate(promotion.endsOn)
            && promotion.endsOn >= promotion.startsOn;
        }

        allow read: if isUser(ownerId);
        allow create, update: if isActiveOwner(ownerId) && isValidPromotion(request.resource.data);
        allow delete: if isActiveOwner(ownerId);
      }
    }

    match /categories/{categoryId} {
      allow read: if request.auth != null;
    }
  }
}
