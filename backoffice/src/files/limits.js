export const FILE_LIMITS = { maxMegabytes: 2, maxRows: 10_000 };
