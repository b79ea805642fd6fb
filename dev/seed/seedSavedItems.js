export async function seedSavedItems() {}
