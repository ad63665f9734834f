import { Emitter } from "./Emitter";

/** A value outside React with change listeners; its methods fit `useSyncExternalStore`. */
export class ObservableValue<Value> {
  private readonly changes = new Emitter();

  constructor(private value: Value) {}

  readonly getValue = (): Value => this.value;

  readonly subscribe: Emitter["subscribe"] = this.changes.subscribe;

  setValue(value: Value): void {
    if (Object.is(value, this.value)) return;
    this.value = value;
    this.changes.emit();
  }
}
