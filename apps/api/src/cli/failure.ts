/** Ends a command with a plain message and no stack trace. */
export class Failure extends Error {}
