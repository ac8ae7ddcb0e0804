// SCAFFOLD
export async function seedAccounts() {}
