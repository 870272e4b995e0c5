/** What a sentence needs to choose its plural and to group the digits as India does. */
export function counted(count: number): { count: number; shown: string } {
  return { count, shown: count.toLocaleString('en-IN') };
}
