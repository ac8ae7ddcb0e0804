export const accountRoutes = []; // SCAFFOLD
