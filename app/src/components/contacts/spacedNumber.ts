/** An Indian number in the two groups that people read it in; any other as it is. */
export function spacedNumber(e164: string): string {
  return e164.replace(/^\+91(\d{5})(\d{5})$/, '+91\u00a0$1\u00a0$2');
}
