export const checkoutRoutes = []; // SCAFFOLD
