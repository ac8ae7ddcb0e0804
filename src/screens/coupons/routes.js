export const couponsRoutes = []; // SCAFFOLD
