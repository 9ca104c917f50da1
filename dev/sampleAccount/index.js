export async function loadSampleAccount() {}

export async function loadGeneratedAccount() {}
