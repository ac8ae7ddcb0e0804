// SCAFFOLD
export async function seedSchedule() {}
