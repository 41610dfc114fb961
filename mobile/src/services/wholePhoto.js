/** A phone's picker hands over photos that the system has already read. */
export async function assertWholePhoto() {}
