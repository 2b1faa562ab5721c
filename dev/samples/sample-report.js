export async function placeSampleReport() {}
