    match /users/{userId}/wishes/{productId} {
      allow read, delete: if isOwner(userId);
      allow create, update: if isOwner(userId) && isId(productId)
        && hasExactFields(request.resource.data, ['addedAt'])
        && request.resource.data.addedAt is int;
    }
