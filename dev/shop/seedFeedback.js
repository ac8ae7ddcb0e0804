// SCAFFOLD
export async function seedFeedback() {}
