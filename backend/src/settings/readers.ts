import { StartupError } from "./StartupError";

export type Environment = Record<string, string | undefined>;

const MASTER_KEY_BYTES = 32;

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

/** For a URL with credentials. An unencoded "/" or "#" in its password would make the user name the host. */
export function readConnectionUrl(
  environment: Environment,
  name: string,
  protocols: string[],
  example: string,
): string {
  const expected = `a URL such as ${example}, with the password percent-encoded (# is %23, / is %2F)`;
  return readRequired(environment, name, expected, (value) => {
    const url = URL.parse(value);
    return url !== null && protocols.includes(url.protocol) && !(url.pathname + url.hash).includes("@");
  });
}

/** Ignores case. Returns the first of `choices` when the setting is unset. */
export function readChoice(environment: Environment, name: string, choices: [string, ...string[]]): string {
  if (readOptional(environment, name) === undefined) return choices[0];
  const isValid = (value: string): boolean => choices.includes(value.toLowerCase());
  return readRequired(environment, name, `one of ${choices.join(", ")}`, isValid).toLowerCase();
}

/** Returns the key in base64. */
export function readMasterKey(environment: Environment, name: string): string {
  const expected = `${MASTER_KEY_BYTES} random bytes in base64, such as the output of \`openssl rand -base64 32\``;
  return readRequired(environment, name, expected, (value) => Buffer.from(value, "base64").length === MASTER_KEY_BYTES);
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

/** Splits on commas, semicolons and whitespace. `expected` is a plural noun phrase for the valid items. */
export function readList(
  environment: Environment,
  name: string,
  expected: string,
  isValid: (item: string) => boolean,
): string[] {
  const items = (readOptional(environment, name) ?? "").split(/[\s,;]+/).filter(Boolean);
  const invalidItem = items.find((item) => !isValid(item));
  if (invalidItem === undefined) return items;
  throw new StartupError(`${name} is invalid: set it to ${expected}, separated by commas (${invalidItem} is not one).`);
}
