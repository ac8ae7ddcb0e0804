rules_version = '2';

// Whatever no rule allows is denied. docs/data.md describes each collection.
service cloud.firestore {
  match /databases/{database}/documents {
    // The user document decides, so a token issued before a deletion request can do nothing.
    function isOwner(userId) {
      return request.auth != null && request.auth.uid == userId
        && get(/databases/$(database)/documents/users/$(userId)).data.deletionRequestedAt == null;
    }

    function isOperator() {
      return request.auth != null
        && exists(/databases/$(database)/documents/operators/$(request.auth.uid));
    }

    function hasExactFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // Counts code points, as the forms do. size() counts an emoji as two.
    function isText(value, minLength, maxLength) {
      return value is string
        && value.matches('(?s).{' + string(minLength) + ',' + string(maxLength) + '}');
    }

    function isInteger(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    function isIdList(value, maxSize) {
      return value is list && value.size() <= maxSize
        && (value.size() == 0 || (value.join(',').split(',') == value
          && value.join(',').matches('[A-Za-z0-9_-]{1,128}(,[A-Za-z0-9_-]{1,128})*')));
    }

    function isPhone(value) {
      return value is string && value.matches('[+][0-9]{7,15}');
    }

    function isPostalAddress(address) {
      return hasExactFields(address, ['postalCode', 'line1', 'line2'])
        && address.postalCode.matches('[0-9]{5}')
        && isText(address.line1, 1, 120) && isText(address.line2, 0, 120);
    }

    match /products/{productId} {
      allow read: if true;
    }

    match /storefront/{documentId} {
      allow read: if true;
    }

    match /scheduleDays/{dayKey} {
      allow read: if true;
    }

    match /coupons/{couponId} {
      allow read: if true;
    }

    match /cardDiscounts/{cardDiscountId} {
      allow read: if true;
    }

    match /instalmentOffers/{offerId} {
      allow read: if true;
    }

    match /slots/{slotId} {
      allow read: if isOperator();
    }

    match /stock/{stockId} {
      allow read: if isOperator();
    }

    match /orders/{orderId} {
      allow read: if isOwner(resource.data.userId) || isOperator();
    }

    match /similarProducts/{productId} {
      allow get: if true;
    }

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

    // Anyone signed in may watch their own role, so a revocation closes the back office at once.
    match /operators/{userId} {
      allow get: if request.auth != null && request.auth.uid == userId;
    }

    match /activity/{entryId} {
      allow read: if isOperator();
    }

    match /diagnostics/{eventId} {
      allow read: if isOperator();
    }

    match /users/{userId} {
      function isValidProfile(user) {
        let settings = user.notificationSettings;
        return isText(user.name, 0, 40) && (user.phone == '' || isPhone(user.phone))
          && (user.defaultAddressId == null || isId(user.defaultAddressId))
          && user.biometricEnabled is bool && user.isSurveyOffered is bool
          && isIdList(user.preferredCategories, 30)
          && hasExactFields(settings, ['reminders', 'orders', 'answers', 'points'])
          && settings.values().hasOnly([true, false]);
      }

      allow get: if isOwner(userId);
      allow update: if isOwner(userId) && isValidProfile(request.resource.data)
        && changesOnly(['name', 'phone', 'defaultAddressId', 'biometricEnabled',
          'isSurveyOffered', 'preferredCategories', 'notificationSettings']);

      match /addresses/{addressId} {
        function isValidAddress(entry) {
          return hasExactFields(entry,
              ['label', 'name', 'phone', 'address', 'deliveryNote', 'createdAt'])
            && isText(entry.label, 1, 20) && isText(entry.name, 1, 40) && isPhone(entry.phone)
            && isPostalAddress(entry.address) && isText(entry.deliveryNote, 0, 60)
            && entry.createdAt is int;
        }

        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId) && isValidAddress(request.resource.data);
      }

      match /recipients/{recipientId} {
        function isValidRecipient(recipient) {
          return hasExactFields(recipient, ['name', 'phone', 'address', 'usedAt'])
            && isText(recipient.name, 1, 40) && isPhone(recipient.phone)
            && isPostalAddress(recipient.address) && recipient.usedAt is int;
        }

        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId) && isValidRecipient(request.resource.data);
      }

      match /cartItems/{stockId} {
        function isValidCartItem(item) {
          return hasExactFields(item, ['productId', 'optionId', 'quantity', 'addedAt'])
            && isId(item.productId) && (item.optionId == null || isId(item.optionId))
            && stockId == item.productId + (item.optionId == null ? '' : '.' + item.optionId)
            && isInteger(item.quantity, 1, 10) && item.addedAt is int;
        }

        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId) && isValidCartItem(request.resource.data);
      }

      match /paymentMethods/{paymentMethodId} {
        allow read: if isOwner(userId);
      }

      match /userCoupons/{couponId} {
        allow read: if isOwner(userId);
      }

      match /pointsLedger/{entryId} {
        allow read: if isOwner(userId);
      }

      match /recommendations/current {
        allow get: if isOwner(userId);
      }

      match /browsingHistory/current {
        function isValidBrowsingHistory(history) {
          return hasExactFields(history,
              ['viewedProductIds', 'viewTimes', 'hiddenProductIds', 'clearedAt'])
            && isIdList(history.viewedProductIds, 100) && isIdList(history.hiddenProductIds, 200)
            && history.viewTimes is list
            && history.viewTimes.size() == history.viewedProductIds.size()
            && history.viewTimes.join(',').matches('([0-9]{1,13}(,[0-9]{1,13}){0,99})?')
            && (history.clearedAt == null || history.clearedAt is int);
        }

        allow get: if isOwner(userId);
        allow create, update: if isOwner(userId) && isValidBrowsingHistory(request.resource.data);
      }

      match /inbox/{messageId} {
        allow read: if isOwner(userId);
        allow update: if isOwner(userId) && changesOnly(['isRead'])
          && request.resource.data.isRead is bool;
      }

      match /reminders/{slotId} {
        function isValidReminder(reminder) {
          return hasExactFields(reminder, ['slotId', 'productId', 'startAt', 'notifyAt'])
            && reminder.slotId == slotId && isId(slotId) && isId(reminder.productId)
            && reminder.startAt is int && isInteger(reminder.notifyAt, 0, reminder.startAt);
        }

        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId) && isValidReminder(request.resource.data);
      }

      match /wishes/{productId} {
        allow read, delete: if isOwner(userId);
        allow create, update: if isOwner(userId) && isId(productId)
          && hasExactFields(request.resource.data, ['addedAt'])
          && request.resource.data.addedAt is int;
      }
    }
  }
}
