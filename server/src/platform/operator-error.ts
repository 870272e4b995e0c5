/** Something that the operator must put right. Commands print its message alone, and stop. */
export class OperatorError extends Error {}
