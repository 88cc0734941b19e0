export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function isSameEmail(firstEmail: string, secondEmail: string): boolean {
  return normalizeEmail(firstEmail) === normalizeEmail(secondEmail);
}
