// SCAFFOLD
export function recordDiagnosticError() {}
