export const feedbackRoutes = []; // SCAFFOLD
