/** An action that the rules do not allow. Its message is written for the user. */
export class Refusal extends Error {
  /** The form field at fault, when there is one. */
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.name = 'Refusal';
    this.field = field;
  }
}
