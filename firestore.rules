rules_version = '2';

// Whatever no rule allows is denied: handles, signInCodes, rateLimits, copyTombstones and reports
// are closed to clients. Functions use the Admin SDK, to which rules do not apply.
service cloud.firestore {
  match /databases/{database}/documents {
    function isVerified() {
      return request.auth != null && request.auth.token.get('email_verified', false) == true;
    }

    function isOwner(userId) {
      return isVerified() && request.auth.uid == userId;
    }

    function isMember(chat) {
      return isVerified() && request.auth.uid in chat.data.memberIds;
    }

    // The only document that a client writes.
    match /users/{userId} {
      allow get, delete: if isOwner(userId);
      allow create, update: if isOwner(userId)
        && request.resource.data.keys().hasOnly(['readTimes'])
        && request.resource.data.readTimes is map
        && request.resource.data.readTimes.size() <= 100;
    }

    match /profiles/{userId} {
      allow get: if isOwner(userId);
    }

    match /chats/{chatId} {
      allow read: if isMember(resource);

      match /copies/{copyId} {
        allow read: if isMember(get(/databases/$(database)/documents/chats/$(chatId)));
      }
    }
  }
}
