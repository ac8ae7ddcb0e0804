export const authRoutes = []; // SCAFFOLD
