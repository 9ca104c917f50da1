export async function shareOpenWeekWins() {}
