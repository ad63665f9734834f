import { StartupError } from "./StartupError";

export type Environment = Record<string, string | undefined>;

/** Returns the trimmed value; an empty value counts as unset. */
export function readOptional(environment: Environment, name: string): string | undefined {
  return environment[name]?.trim() || undefined;
}

/** `expected` completes the sentence "set it to ...". The value is never printed, because it may be a secret. */
export function readRequired(
  environment: Environment,
  name: string,
  expected: string,
  isValid: (value: string) => boolean = () => true,
): string {
  const value = readOptional(environment, name);
  if (value === undefined) throw new StartupError(`${name} is missing: set it to ${expected}.`);
  if (!isValid(value)) throw new StartupError(`${name} is invalid: set it to ${expected}.`);
  return value;
}

export function readUrl(environment: Environment, name: string, protocols: string[], example: string): string {
  return readRequired(environment, name, `a URL such as ${example}`, (value) =>
    protocols.includes(URL.parse(value)?.protocol ?? ""),
  );
}

interface NumberOptions {
  defaultValue: number;
  expected: string;
  isValid: (value: number) => boolean;
}

export function readNumber(environment: Environment, name: string, options: NumberOptions): number {
  if (readOptional(environment, name) === undefined) return options.defaultValue;
  return Number(readRequired(environment, name, options.expected, (value) => options.isValid(Number(value))));
}

export function readPositiveNumber(environment: Environment, name: string, defaultValue: number): number {
  const isValid = (value: number): boolean => Number.isFinite(value) && value > 0;
  return readNumber(environment, name, { defaultValue, expected: "a number above 0", isValid });
}

/** Splits on commas, semicolons and whitespace. */
export function readList(environment: Environment, name: string): string[] {
  return (readOptional(environment, name) ?? "").split(/[\s,;]+/).filter(Boolean);
}
