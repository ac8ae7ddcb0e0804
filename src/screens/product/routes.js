export const productRoutes = []; // SCAFFOLD
