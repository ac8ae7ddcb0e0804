    // Anyone signed in may watch their own role, so a revocation closes the back office at once.
    match /operators/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
    }

    match /activity/{entryId} {
      allow read: if isOperator();
    }
