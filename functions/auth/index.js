export const callables = {}; // SCAFFOLD
