export const recommendationsRoutes = []; // SCAFFOLD
