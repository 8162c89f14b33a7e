/** Sends `requestCount` concurrent requests and returns the number of responses by status. */
export async function countConcurrentStatuses(
  requestCount: number,
  sendRequest: (requestIndex: number) => Promise<{ status: number }>,
) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_value, index) => sendRequest(index)),
  );
  const countsByStatus: Record<number, number> = {};
  for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}
