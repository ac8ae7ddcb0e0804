export const shopRoutes = []; // SCAFFOLD
