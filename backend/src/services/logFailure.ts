/** Leaves out the error's message, since a database may quote a join code in it. */
export function logFailure(during: string, error: unknown): void {
  const { name, code } = error as { name?: string; code?: string | number };
  console.error(`${new Date().toISOString()} ${during} failed: ${name} ${code ?? ''}`.trim());
}
