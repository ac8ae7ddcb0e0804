    match /reviews/{reviewId} {
      allow read: if true;
    }

    match /productRatings/{productId} {
      allow read: if true;
    }

    match /reviewRecords/{reviewId} {
      allow read: if isOwner(resource.data.userId) || isOperator();
    }

    match /inquiries/{inquiryId} {
      allow read: if isOwner(resource.data.userId) || isOperator();
    }
