    match /similarProducts/{productId} {
      allow get: if true;
    }

    match /users/{userId}/recommendations/current {
      allow get: if isOwner(userId);
    }

    match /users/{userId}/browsingHistory/current {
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
