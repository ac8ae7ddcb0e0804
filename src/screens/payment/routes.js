export const paymentRoutes = []; // SCAFFOLD
