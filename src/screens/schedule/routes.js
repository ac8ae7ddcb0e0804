export const scheduleRoutes = []; // SCAFFOLD
