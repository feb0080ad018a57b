/** An error whose message is written for the user, and shown as it is. */
export class Refusal extends Error {}
