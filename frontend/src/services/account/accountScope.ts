import type { Account } from "./Account";

/** Returns a getter for one value per account. The value is created on first use and discarded with its account. */
export function scopeToAccount<Value>(createValue: (account: Account) => Value): (account: Account) => Value {
  const valuesByAccount = new WeakMap<Account, Value>();
  return (account) => {
    const value = valuesByAccount.get(account) ?? createValue(account);
    valuesByAccount.set(account, value);
    return value;
  };
}
