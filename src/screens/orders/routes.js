export const ordersRoutes = []; // SCAFFOLD
