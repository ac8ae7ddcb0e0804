// Every filtered or ordered Firestore query of the product, by the file that builds it.
// Brackets mark a clause that the query may omit. `siteCount` is the length of listQuerySites for
// the file, so that a query cannot be added without a change here.
export const QUERY_INVENTORY = {
  'backoffice/src/hooks/useCatalogue.js': {
    siteCount: 5,
    queries: [
      'products: code >=, code <',
      'products: searchTokens.sofa ==, searchTokens.가죽 ==',
      'stock: productId in',
    ],
  },
  'backoffice/src/pages/activity/ActivityPage.jsx': {
    siteCount: 4,
    queries: ['activity: [action in], createdAt desc'],
  },
  'backoffice/src/pages/activity/DiagnosticsPage.jsx': {
    siteCount: 6,
    queries: ['diagnostics: errorCode !=, at desc', 'diagnostics: errorCode ==, at desc'],
  },
  'backoffice/src/pages/feedback/InquiriesPage.jsx': {
    siteCount: 5,
    queries: ['inquiries: status ==, createdAt asc', 'inquiries: status ==, answeredAt desc'],
  },
  'backoffice/src/pages/feedback/ReviewsPage.jsx': {
    siteCount: 5,
    queries: [
      'reviewRecords: [rating in], createdAt desc',
      'reviewRecords: isHidden ==, createdAt desc',
    ],
  },
  'backoffice/src/pages/products/ProductsPage.jsx': {
    siteCount: 8,
    queries: [
      'products: [line ==], [categoryId ==], createdAt desc',
      'products: status ==, [categoryId ==], createdAt desc',
    ],
  },
  'backoffice/src/pages/promotions/PromotionTable.jsx': {
    siteCount: 2,
    queries: [
      'cardDiscounts: validTo desc',
      'coupons: validTo desc',
      'instalmentOffers: validTo desc',
    ],
  },
  'backoffice/src/services/orders.js': {
    siteCount: 15,
    queries: [
      'orders: [status ==], [createdAt >=], [createdAt <], createdAt desc',
      'orders: refundStatus ==, [createdAt >=], [createdAt <], createdAt desc',
      'orders: orderNumber ==, createdAt desc',
      'orders: recipient.name in, createdAt desc',
      'orders: recipient.phone ==, createdAt desc',
      'orders: shipment.trackingNumber ==, createdAt desc',
      'orders: status in, createdAt asc',
      'orders: orderNumber in',
    ],
  },
  'backoffice/src/services/queues.js': {
    siteCount: 9,
    queries: [
      'inquiries: status ==',
      'orders: status in',
      'orders: refundStatus ==',
      'orders: status ==, createdAt <',
    ],
  },
  'functions/account/purgeAccounts.js': {
    siteCount: 3,
    queries: ['activity: operatorEmail ==', 'orders: userId ==', 'users: deletionRequestedAt >='],
  },
  'functions/account/requestDeletion.js': {
    siteCount: 3,
    queries: ['orders: userId ==, status in, createdAt desc'],
  },
  'functions/catalogue/saveCategories.js': { siteCount: 1, queries: ['products: categoryId =='] },
  'functions/catalogue/saveProduct.js': { siteCount: 1, queries: ['products: code =='] },
  'functions/domain/catalogue/search.js': {
    siteCount: 1,
    queries: ['products: searchTokens.sofa =='],
  },
  'functions/feedback/deleteUploads.js': {
    siteCount: 2,
    queries: ['mediaUploads: deleteAt <=', 'mediaUploads: userId =='],
  },
  'functions/feedback/purgeFeedback.js': {
    siteCount: 2,
    queries: ['inquiries: userId ==', 'reviewRecords: userId =='],
  },
  'functions/feedback/reviews.js': { siteCount: 1, queries: ['reviewRecords: orderId =='] },
  'functions/feedback/uploads.js': { siteCount: 1, queries: ['mediaUploads: postId =='] },
  'functions/operator/roles.js': { siteCount: 1, queries: ['operators: email =='] },
  'functions/orders/sweepOrders.js': { siteCount: 2, queries: ['orders: sweepAt <=, sweepAt asc'] },
  'functions/payments/priceRequest.js': {
    siteCount: 4,
    queries: [
      'cardDiscounts: issuer ==, validTo >',
      'instalmentOffers: issuer ==, validTo >',
      'slots: endAt >, endAt asc',
    ],
  },
  'functions/recommendations/catalogue.js': {
    siteCount: 2,
    queries: ['products: createdAt desc', 'scheduleDays: dayKey >='],
  },
  'functions/recommendations/shoppers.js': {
    siteCount: 3,
    queries: ['orders: [userId ==], createdAt >=, createdAt desc'],
  },
  'functions/recommendations/snapshotStore.js': {
    siteCount: 1,
    queries: ['modelChunks: createdAt <'],
  },
  'functions/schedule/importSchedule.js': { siteCount: 1, queries: ['products: code in'] },
  'functions/schedule/publishSchedule.js': {
    siteCount: 3,
    queries: [
      'scheduleDays: productIds array-contains, dayKey >=',
      'slots: dayKeys array-contains-any',
    ],
  },
  'functions/schedule/scheduleTransaction.js': {
    siteCount: 5,
    queries: ['slots: startAt <, startAt desc', 'slots: startAt >=, startAt <, startAt asc'],
  },
  // The summed fields of an aggregation are indexed like orderings.
  'functions/schedule/slotSales.js': {
    siteCount: 2,
    queries: ['orders: slotSale.slotId ==, status in, slotSale.amount asc, slotSale.quantity asc'],
  },
  'src/hooks/useAddresses.js': { siteCount: 2, queries: ['addresses: createdAt asc'] },
  'src/hooks/useGiftRecipients.js': { siteCount: 2, queries: ['recipients: usedAt desc'] },
  'src/hooks/useInbox.js': { siteCount: 3, queries: ['inbox: isRead ==, [type ==]'] },
  'src/hooks/usePaymentMethods.js': { siteCount: 2, queries: ['paymentMethods: createdAt asc'] },
  'src/hooks/usePromotions.js': { siteCount: 2, queries: ['userCoupons: validTo >'] },
  'src/hooks/useWishList.js': { siteCount: 2, queries: ['wishes: addedAt desc'] },
  'src/services/catalogue.js': {
    siteCount: 4,
    queries: [
      'cardDiscounts: validTo >, validTo asc',
      'coupons: validTo >, validTo asc',
      'instalmentOffers: validTo >, validTo asc',
    ],
  },
  'src/services/coupons.js': {
    siteCount: 6,
    queries: [
      'userCoupons: state ==, validTo >, validTo asc',
      'userCoupons: state ==, [validTo <=], validTo desc',
    ],
  },
  'src/services/feedback.js': {
    siteCount: 9,
    queries: [
      'inquiries: userId ==, [productId ==], createdAt desc',
      'reviewRecords: userId ==, createdAt desc',
      'reviewRecords: userId ==, orderId ==',
      'reviews: productId ==, [rating ==], createdAt desc',
      'reviews: productId ==, hasMedia ==, createdAt desc',
    ],
  },
  'src/services/inbox.js': { siteCount: 4, queries: ['inbox: createdAt desc', 'inbox: isRead =='] },
  'src/services/orders.js': {
    siteCount: 8,
    queries: [
      'orders: userId ==, [status in], createdAt desc',
      'orders: userId ==, status ==, createdAt desc',
      'pointsLedger: createdAt desc',
    ],
  },
  'src/services/products.js': {
    siteCount: 9,
    queries: [
      'products: status in, [line ==], [categoryId ==], createdAt desc',
      'products: status in, [line ==], [categoryId ==], basePrice asc',
      'products: status in, [line ==], [categoryId ==], basePrice desc',
      'products: status in, searchTokens.sofa ==, searchTokens.가죽 ==',
    ],
  },
  'src/services/recommendations.js': {
    siteCount: 9,
    queries: [
      'orders: userId ==, createdAt desc',
      'products: createdAt desc',
      'products: categoryId ==, status ==',
    ],
  },
  'src/services/reminders.js': { siteCount: 2, queries: ['reminders: notifyAt asc'] },
};
