    match /users/{userId}/inbox/{messageId} {
      allow read: if isOwner(userId);
      allow update: if isOwner(userId) && changesOnly(['isRead'])
        && request.resource.data.isRead is bool;
    }

    match /diagnostics/{eventId} {
      allow read: if isOperator();
    }
