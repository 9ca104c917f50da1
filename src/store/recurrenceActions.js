export async function createNextOccurrence() {}

export async function removeNextOccurrence() {}
