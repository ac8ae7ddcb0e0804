// The badge tone of each order status, in the app and in the back office.

export const ORDER_STATUS_TONES = {
  pending: 'warning',
  paid: 'success',
  preparing: 'primary',
  shipped: 'primary',
  delivered: 'success',
  cancelled: 'neutral',
  failed: 'error',
};
