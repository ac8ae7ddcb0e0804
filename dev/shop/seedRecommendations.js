// SCAFFOLD
export async function seedRecommendations() {}
