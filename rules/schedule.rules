    match /users/{userId}/reminders/{slotId} {
      function isValidReminder(reminder) {
        return hasExactFields(reminder, ['slotId', 'productId', 'startAt', 'notifyAt'])
          && reminder.slotId == slotId && isId(slotId) && isId(reminder.productId)
          && reminder.startAt is int && isInteger(reminder.notifyAt, 0, reminder.startAt);
      }

      allow read, delete: if isOwner(userId);
      allow create, update: if isOwner(userId) && isValidReminder(request.resource.data);
    }
